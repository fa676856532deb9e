import type { SqlExecutor } from '../../services/SqlConnection';

/** Returns the `queuedAt` of the last message applied to the subject, if it is later than `queuedAt`. */
export async function findLaterQueuedAt(
  executor: SqlExecutor,
  subjectId: string,
  queuedAt: string,
): Promise<string | null> {
  const rows = await executor.executeSql<{ queuedAt: string }>(
    'SELECT queuedAt FROM appliedMessages WHERE subjectId = ? AND queuedAt > ?',
    [subjectId, queuedAt],
  );
  return rows.at(0)?.queuedAt ?? null;
}

export async function recordAppliedMessage(
  transaction: SqlExecutor,
  subjectId: string,
  queuedAt: string,
): Promise<void> {
  await transaction.executeSql(
    'INSERT OR REPLACE INTO appliedMessages (subjectId, queuedAt) VALUES (?, ?)',
    [subjectId, queuedAt],
  );
}
