import { Emitter, type Listener } from '../../src/services/Emitter';
import type { NetworkStatus } from '../../src/services/NetworkStatus';

export class FakeNetworkStatus implements NetworkStatus {
  private isConnected = true;
  private readonly changes = new Emitter<boolean>();

  onConnectionChange(listener: Listener<boolean>) {
    listener(this.isConnected);
    return this.changes.subscribe(listener);
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }
}
