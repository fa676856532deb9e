import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativeInboxEntry = {
  entryId: string;
  text: string;
};

/** The native side of `LinkTransport`, which documents each member. A status is a `LinkStatus`. */
export interface Spec extends TurboModule {
  getStatus(): Promise<string>;
  sendChunk(chunkId: string, text: string): Promise<void>;
  readInbox(): Promise<NativeInboxEntry[]>;
  removeInboxEntries(entryIds: string[]): Promise<void>;
  readonly onStatusChange: CodegenTypes.EventEmitter<string>;
  readonly onInboxChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWatchLink');
