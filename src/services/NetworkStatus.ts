import type { Listener, Unsubscribe } from './Emitter';

export interface NetworkStatus {
  /** Calls `listener` with the current state soon after subscribing, then on each change. */
  onConnectionChange(listener: Listener<boolean>): Unsubscribe;
}
