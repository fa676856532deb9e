import { Emitter } from '../../src/services/Emitter';
import type { LinkStatus } from '../../src/services/LinkTransport';
import type { WatchLink } from '../../src/services/WatchLink';

export class FakeWatchLink implements WatchLink {
  status: LinkStatus = 'outOfRange';
  private readonly statusChanges = new Emitter<LinkStatus>();

  readonly onStatusChange = this.statusChanges.subscribe;

  get reachable() {
    return this.status === 'connected';
  }

  setStatus(status: LinkStatus) {
    this.status = status;
    this.statusChanges.emit(status);
  }
}
