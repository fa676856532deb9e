import type { WatchMessage } from '../domain/sync/messages';
import type { Listener, Unsubscribe } from './Emitter';
import type { LinkStatus } from './LinkTransport';

/** Resolves once `message` is stored. After a rejection, the message is delivered again later. */
export type MessageHandler = (message: WatchMessage) => Promise<void>;

/** Carries whole, valid messages between phone and watch. It may lose, repeat or reorder them. */
export interface WatchLink {
  readonly reachable: boolean;
  readonly status: LinkStatus;
  onStatusChange(listener: Listener<LinkStatus>): Unsubscribe;
  /** Resolves once the system has accepted `message`. Only an ack proves delivery. */
  send(message: WatchMessage): Promise<void>;
  /** Sets the one handler, which also receives the messages that arrived while there was none. */
  onMessage(handler: MessageHandler): Unsubscribe;
  /** Reports `MalformedMessageError`, `NewerProtocolError` and failures of the transport. */
  onError(listener: Listener<unknown>): Unsubscribe;
}
