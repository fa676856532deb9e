import type { WatchMessage } from '../../src/domain/sync/messages';
import { Emitter } from '../../src/services/Emitter';
import type { LinkStatus } from '../../src/services/LinkTransport';
import type { MessageHandler, WatchLink } from '../../src/services/WatchLink';

/** One end of a link that passes whole messages in memory. */
export class FakeWatchLink implements WatchLink {
  status: LinkStatus = 'outOfRange';
  /** While set, the acks that this end sends are lost. */
  isDroppingAcks = false;
  readonly sentMessages: WatchMessage[] = [];
  private peer: FakeWatchLink | null = null;
  private handler: MessageHandler | null = null;
  private readonly undeliveredMessages: WatchMessage[] = [];
  private readonly statusChanges = new Emitter<LinkStatus>();
  private readonly errors = new Emitter<unknown>();

  readonly onStatusChange = this.statusChanges.subscribe;
  readonly onError = this.errors.subscribe;
  readonly reportError = this.errors.emit;

  get reachable() {
    return this.status === 'connected';
  }

  /** Pairs and connects the two ends. */
  pairWith(peer: FakeWatchLink) {
    this.peer = peer;
    peer.peer = this;
    this.setStatus('connected');
  }

  /** Applies to both ends. */
  setStatus(status: LinkStatus) {
    if (status !== this.status) {
      this.status = status;
      this.peer?.setStatus(status);
      this.statusChanges.emit(status);
    }
  }

  send(message: WatchMessage) {
    if (!this.reachable) {
      return Promise.reject(new Error(`status is ${this.status}`));
    }
    this.sentMessages.push(message);
    if (message.type !== 'ack' || !this.isDroppingAcks) {
      void this.peer?.receiveMessage(message);
    }
    return Promise.resolve();
  }

  onMessage(handler: MessageHandler) {
    this.handler = handler;
    for (const message of this.undeliveredMessages.splice(0)) {
      void this.receiveMessage(message);
    }
    return () => {
      this.handler = null;
    };
  }

  /** Delivers `message` as if the peer had sent it. One that is not stored waits for the next handler. */
  async receiveMessage(message: WatchMessage) {
    const keepMessage = () => this.undeliveredMessages.push(message);
    if (this.handler === null) {
      keepMessage();
    } else {
      await this.handler(message).catch(keepMessage);
    }
  }
}
