import type { MessageBody, MessageEnvelope } from '../../domain/sync/messages';
import type { CommonServices } from '../../services/AppServices';
import type { SqlExecutor } from '../../services/SqlConnection';
import { readProperty, writeProperty } from '../propertyRepository';

const LAST_QUEUED_PROPERTY_NAME = 'lastQueuedAtMs';

/** SQLite 3.9 binds at most 999 variables, and a row has four. */
const MAX_INSERT_ROW_COUNT = 200;

export type QueueServices = Pick<CommonServices, 'clock' | 'createId'>;

export interface OutboxRequest<Body extends MessageBody = MessageBody> {
  type: Body['type'];
  /** The id of a route or session. Any other message has its `type` as its subject. */
  subjectId: string;
}

export type OutboxEntry<Body extends MessageBody = MessageBody> =
  OutboxRequest<Body> & MessageEnvelope;

/** Each message replaces the unacknowledged one for the same subject. */
export async function queueMessages(
  transaction: SqlExecutor,
  { clock, createId }: QueueServices,
  requests: readonly OutboxRequest[],
): Promise<void> {
  const firstMs = Math.max(
    Math.floor(clock.getEpochMs()),
    (await readLastQueuedAtMs(transaction)) + 1,
  );
  const rows = requests.map(({ subjectId, type }, index) => [
    subjectId,
    type,
    createId(),
    new Date(firstMs + index).toISOString(),
  ]);
  for (let index = 0; index < rows.length; index += MAX_INSERT_ROW_COUNT) {
    const batch = rows.slice(index, index + MAX_INSERT_ROW_COUNT);
    await transaction.executeSql(
      `INSERT OR REPLACE INTO outbox (subjectId, type, messageId, queuedAt)
       VALUES ${batch.map(() => '(?, ?, ?, ?)').join(', ')}`,
      batch.flat(),
    );
  }
  await writeProperty(
    transaction,
    LAST_QUEUED_PROPERTY_NAME,
    firstMs + rows.length - 1,
  );
}

/** Makes every future `queuedAt` later than the given one. */
export async function advanceQueuedAt(
  transaction: SqlExecutor,
  queuedAt: string,
): Promise<void> {
  await writeProperty(
    transaction,
    LAST_QUEUED_PROPERTY_NAME,
    Math.max(Date.parse(queuedAt), await readLastQueuedAtMs(transaction)),
  );
}

/** Oldest first. Given `queuedAfter`, only the entries with a later `queuedAt`. */
export function listOutboxEntries<Body extends MessageBody>(
  executor: SqlExecutor,
  queuedAfter: string | null = null,
): Promise<OutboxEntry<Body>[]> {
  return executor.executeSql(
    'SELECT * FROM outbox WHERE queuedAt > ? ORDER BY queuedAt',
    [queuedAfter ?? ''],
  );
}

/** Returns null once the message is acknowledged or replaced. */
export async function findOutboxEntry<Body extends MessageBody>(
  executor: SqlExecutor,
  messageId: string,
): Promise<OutboxEntry<Body> | null> {
  const rows = await executor.executeSql<OutboxEntry<Body>>(
    'SELECT * FROM outbox WHERE messageId = ?',
    [messageId],
  );
  return rows.at(0) ?? null;
}

export async function removeOutboxEntry(
  transaction: SqlExecutor,
  messageId: string,
): Promise<void> {
  await transaction.executeSql('DELETE FROM outbox WHERE messageId = ?', [
    messageId,
  ]);
}

async function readLastQueuedAtMs(executor: SqlExecutor): Promise<number> {
  return (await readProperty<number>(executor, LAST_QUEUED_PROPERTY_NAME)) ?? 0;
}
