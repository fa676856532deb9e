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

interface RetrySchedule {
  retriesByMessageId: Map<string, Retry>;
  /** The entries up to this `queuedAt` are sent, and none of them is due before `nextDueMs`. */
  lastQueuedAt: string | null;
  nextDueMs: number;
}

function createRetrySchedule(): RetrySchedule {
  return {
    retriesByMessageId: new Map(),
    lastQueuedAt: null,
    nextDueMs: Infinity,
  };
}

/** Sends the stored outbox entries, and repeats each with a growing delay until its ack. */
export class MessageOutbox<Body extends MessageBody> {
  private schedule = createRetrySchedule();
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
    this.schedule = createRetrySchedule();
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
    // A reset during this flush replaces the schedule, and so also discards this flush's delays.
    const { schedule } = this;
    const retries = schedule.retriesByMessageId;
    // Every commit requests a flush, so the sent entries are read again only when one is due.
    if (schedule.nextDueMs <= clock.getMonotonicMs()) {
      schedule.lastQueuedAt = null;
      schedule.nextDueMs = Infinity;
    }
    const entries = this.canSend()
      ? await listOutboxEntries<Body>(database, schedule.lastQueuedAt)
      : [];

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
      schedule.lastQueuedAt = entry.queuedAt;
      schedule.nextDueMs = Math.min(schedule.nextDueMs, retry.dueMs);
    }
    if (schedule.lastQueuedAt === null) {
      retries.clear();
    }
    this.scheduleFlush(schedule.nextDueMs);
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
