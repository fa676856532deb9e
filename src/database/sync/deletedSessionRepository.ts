import type { SqlExecutor } from '../../services/SqlConnection';

export async function recordSessionDeletion(
  transaction: SqlExecutor,
  sessionId: string,
): Promise<void> {
  await transaction.executeSql(
    'INSERT OR IGNORE INTO deletedSessions (id) VALUES (?)',
    [sessionId],
  );
}

/** Must run before the route is removed. */
export async function recordRouteSessionDeletions(
  transaction: SqlExecutor,
  routeId: string,
): Promise<void> {
  await transaction.executeSql(
    'INSERT OR IGNORE INTO deletedSessions (id) SELECT id FROM sessions WHERE routeId = ?',
    [routeId],
  );
}

export async function isSessionStoredOrDeleted(
  executor: SqlExecutor,
  sessionId: string,
): Promise<boolean> {
  const rows = await executor.executeSql(
    'SELECT id FROM sessions WHERE id = ? UNION ALL SELECT id FROM deletedSessions WHERE id = ?',
    [sessionId, sessionId],
  );
  return rows.length > 0;
}
