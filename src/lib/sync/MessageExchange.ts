import { NewerProtocolError } from '../../domain/sync/linkErrors';
import type {
  AckMessage,
  MessageBody,
  QueuedMessage,
} from '../../domain/sync/messages';
import type { Unsubscribe } from '../../services/Emitter';
import { MessageOutbox } from './MessageOutbox';
import { SyncNotices } from './SyncNotices';
import type {
  MessageReceiver,
  MessageSender,
  RunningSync,
  SyncServices,
} from './types';

/** The part of sync that is the same on phone and watch. It runs from construction to `stopSync`. */
export class MessageExchange<
  SentBody extends MessageBody,
  ReceivedBody extends MessageBody,
> implements RunningSync {
  private readonly notices = new SyncNotices();
  private readonly outbox: MessageOutbox<SentBody>;
  private readonly subscriptions: Unsubscribe[];

  readonly onNotice = this.notices.subscribe;

  constructor(
    private readonly services: SyncServices,
    sender: MessageSender<SentBody>,
    private readonly receiver: MessageReceiver<ReceivedBody>,
  ) {
    const { database, watchLink } = services;
    this.outbox = new MessageOutbox(services, sender);
    this.subscriptions = [
      // Each received message and each recording write commits. That keeps retries running
      // while a watch's screen is off and its timers are stopped.
      database.onCommit(this.outbox.requestFlush),
      watchLink.onStatusChange(() => this.outbox.resetBackoff()),
      watchLink.onError(error => this.handleLinkError(error)),
      watchLink.onMessage(message =>
        message.type === 'ack'
          ? this.reportWriteFailure(message.id, this.outbox.applyAck(message))
          : this.receiveMessage(message),
      ),
    ];
    this.outbox.requestFlush();
  }

  readonly stopSync = (): void => {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.outbox.stopSending();
  };

  private async receiveMessage(message: QueuedMessage): Promise<void> {
    if (!this.receiver.acceptsMessage(message)) {
      this.services.diagnostics.logEvent('Unexpected message type');
      return;
    }
    const { supersededAt, notice } = await this.reportWriteFailure(
      message.messageId,
      this.receiver.storeMessage(message),
    );
    if (notice !== null) {
      this.notices.emitNotice(notice);
    }
    await this.sendAck({ type: 'ack', id: message.messageId, supersededAt });
  }

  /** An ack is not queued: when it is lost, the sender's retry prompts another. */
  private async sendAck(ack: AckMessage): Promise<void> {
    try {
      await this.services.watchLink.send(ack);
    } catch (error) {
      this.services.diagnostics.logEvent('Ack send failed', error);
    }
  }

  /** Rethrows, so that the link keeps the message. */
  private async reportWriteFailure<Result>(
    messageId: string,
    write: Promise<Result>,
  ): Promise<Result> {
    try {
      return await write;
    } catch (error) {
      this.services.diagnostics.logEvent('Message save failed', error);
      this.notices.emitNoticeOnce(messageId, { type: 'storageFull' });
      throw error;
    }
  }

  private handleLinkError(error: unknown): void {
    this.services.diagnostics.logEvent('Message receive failed', error);
    if (error instanceof NewerProtocolError) {
      this.notices.emitNoticeOnce(error.name, { type: 'updateRequired' });
    }
  }
}
