import type { RouteWatchStatus } from '../../domain/routes/routeSummary';
import type { SqlExecutor } from '../../services/SqlConnection';
import { updateRow } from '../rowStatements';

/** Returns null when the route does not exist. */
export async function findWatchStatus(
  executor: SqlExecutor,
  routeId: string,
): Promise<RouteWatchStatus | null> {
  const rows = await executor.executeSql<{ watchStatus: RouteWatchStatus }>(
    'SELECT watchStatus FROM routes WHERE id = ?',
    [routeId],
  );
  return rows.at(0)?.watchStatus ?? null;
}

export function updateRouteStatus(
  transaction: SqlExecutor,
  routeId: string,
  status: { watchStatus: RouteWatchStatus; syncedToWatchAt?: string | null },
): Promise<void> {
  return updateRow(transaction, 'routes', routeId, status);
}

/** Changes nothing when the message was acknowledged or replaced in the meantime. */
export async function markRouteSent(
  transaction: SqlExecutor,
  messageId: string,
): Promise<void> {
  await transaction.executeSql(
    "UPDATE routes SET watchStatus = 'sent' WHERE id = (SELECT subjectId FROM outbox WHERE messageId = ?)",
    [messageId],
  );
}

export async function markAllRoutesWaiting(
  transaction: SqlExecutor,
): Promise<void> {
  await transaction.executeSql("UPDATE routes SET watchStatus = 'waiting'");
}

/** For a watch that has none of the routes yet. */
export async function resetWatchRouteStatuses(
  transaction: SqlExecutor,
): Promise<void> {
  await transaction.executeSql(
    "UPDATE routes SET watchStatus = 'waiting', syncedToWatchAt = NULL WHERE watchStatus <> 'notSent'",
  );
}

/** The routes that are on the watch or queued for it, the most recently edited first. */
export async function listWatchRouteIds(
  executor: SqlExecutor,
): Promise<string[]> {
  const rows = await executor.executeSql<{ id: string }>(
    "SELECT id FROM routes WHERE watchStatus <> 'notSent' ORDER BY updatedAt DESC, id DESC",
  );
  return rows.map(row => row.id);
}
