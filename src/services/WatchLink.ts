import type { Listener, Unsubscribe } from './Emitter';
import type { LinkStatus } from './LinkTransport';

export interface WatchLink {
  readonly reachable: boolean;
  readonly status: LinkStatus;
  onStatusChange(listener: Listener<LinkStatus>): Unsubscribe;
}
