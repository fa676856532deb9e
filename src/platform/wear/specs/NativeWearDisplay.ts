import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** The native side of `WatchDisplay`, which documents each member. */
export interface Spec extends TurboModule {
  readonly onAmbientChange: CodegenTypes.EventEmitter<boolean>;
  readonly onRotaryScroll: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWearDisplay');
