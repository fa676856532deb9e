import type { Listener, Unsubscribe } from './Emitter';

export const LINK_STATUSES = [
  'notPaired',
  'appNotInstalled',
  'outOfRange',
  'connected',
] as const;
export type LinkStatus = (typeof LINK_STATUSES)[number];

export interface InboxEntry {
  entryId: string;
  text: string;
}

/**
 * The native channel beneath `WatchLink`. It carries opaque text of at most 64 KB, and may
 * drop, duplicate or reorder chunks.
 */
export interface LinkTransport {
  /** `connected` means that `sendChunk` can be called now. */
  getStatus(): Promise<LinkStatus>;
  onStatusChange(listener: Listener<LinkStatus>): Unsubscribe;
  /**
   * Resolves once the system has accepted `text`, which does not imply delivery.
   * `chunkId` is the same on each retry, so a chunk that the system still holds is not queued twice.
   */
  sendChunk(chunkId: string, text: string): Promise<void>;
  /** Received chunks, oldest first. They stay on disk, across launches, until removed. */
  readInbox(): Promise<InboxEntry[]>;
  removeInboxEntries(entryIds: string[]): Promise<void>;
  onInboxChange(listener: Listener): Unsubscribe;
}
