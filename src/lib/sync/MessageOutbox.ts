import {
  findOutboxEntry,
  listOutboxEntries,
  removeOutboxEntry,
  type OutboxEntry,
} from '../../database/sync/outboxRepository';
import type { AckMessage, MessageBody } from '../../domain/sync/messages';
import { computeRetryDelayMs } from '../../domain/sync/retryDelay';
import type { Unsubscribe } from '../../services/Emitter';
import { createSerialTask } from './createSerialTask';
import type { MessageSender, SyncServices } from './types';

interface Retry {
  attemptCount: number;
  /** On the monotonic clock. */
  dueMs: number;
}

/** Sends the stored outbox entries, and repeats each with a growing delay until its ack. */
export class MessageOutbox<Body extends MessageBody> {
  private retriesByMessageId = new Map<string, Retry>();
  private cancelTimeout: Unsubscribe | null = null;
  private isStopped = false;

  /** Sends the entries that are new or due for a retry. */
  readonly requestFlush = createSerialTask(
    () => this.flushEntries(),
    error => this.services.diagnostics.logEvent('Outbox read failed', error),
  );

  constructor(
    private readonly services: SyncServices,
    private readonly sender: MessageSender<Body>,
  ) {}

  /** Makes every entry due now. */
  resetBackoff(): void {
    this.retriesByMessageId = new Map();
    this.requestFlush();
  }

  /** The ack of a message that was replaced, or acknowledged before, changes nothing. */
  applyAck(ack: AckMessage): Promise<void> {
    return this.services.database.runTransaction(async transaction => {
      const entry = await findOutboxEntry<Body>(transaction, ack.id);
      if (entry !== null) {
        await removeOutboxEntry(transaction, ack.id);
        await this.sender.handleAck(transaction, entry, ack);
      }
    });
  }

  stopSending(): void {
    this.isStopped = true;
    this.cancelTimeout?.();
  }

  private canSend(): boolean {
    return !this.isStopped && this.services.watchLink.reachable;
  }

  private async flushEntries(): Promise<void> {
    const { database, clock } = this.services;
    // A reset during this flush replaces the map, and so also discards this flush's delays.
    const retries = this.retriesByMessageId;
    const entries = this.canSend()
      ? await listOutboxEntries<Body>(database)
      : [];
    if (entries.length === 0) {
      retries.clear();
    }

    let nextDueMs = Infinity;
    for (const entry of entries) {
      if (!this.canSend()) {
        break;
      }
      let retry = retries.get(entry.messageId);
      if (retry === undefined || retry.dueMs <= clock.getMonotonicMs()) {
        await this.sendEntry(entry);
        const attemptCount = (retry?.attemptCount ?? 0) + 1;
        const dueMs =
          clock.getMonotonicMs() + computeRetryDelayMs(attemptCount);
        retry = { attemptCount, dueMs };
        retries.set(entry.messageId, retry);
      }
      nextDueMs = Math.min(nextDueMs, retry.dueMs);
    }
    this.scheduleFlush(nextDueMs);
  }

  private async sendEntry(entry: OutboxEntry<Body>): Promise<void> {
    const { database, watchLink } = this.services;
    const { messageId, queuedAt } = entry;
    try {
      const body: MessageBody | null = await this.sender.readBody(entry);
      // A transaction that changes the subject also replaces or removes its entry, so `body`
      // is consistent only if the entry still exists.
      if (body !== null && (await findOutboxEntry(database, messageId))) {
        await watchLink.send({ messageId, queuedAt, ...body });
        await this.sender.handleSent?.(entry);
      }
    } catch (error) {
      this.services.diagnostics.logEvent('Message send failed', error);
    }
  }

  private scheduleFlush(dueMs: number): void {
    const { clock } = this.services;
    this.cancelTimeout?.();
    if (Number.isFinite(dueMs) && this.canSend()) {
      this.cancelTimeout = clock.scheduleTimeout(
        this.requestFlush,
        Math.max(dueMs - clock.getMonotonicMs(), 0),
      );
    }
  }
}
