import { getPathKey } from '../../domain/routes/routeVersions';
import type { Route } from '../../domain/routes/types';
import type { Session } from '../../domain/sessions/types';
import type { SqlExecutor } from '../../services/SqlConnection';

/** Sessions on the same version of a route share one copy. */
export async function insertRouteCopy(
  transaction: SqlExecutor,
  route: Route,
): Promise<void> {
  await transaction.executeSql(
    'INSERT OR IGNORE INTO routeCopies (routeId, routeVersion, pathKey, routeJson) VALUES (?, ?, ?, ?)',
    [route.id, route.updatedAt, getPathKey(route), JSON.stringify(route)],
  );
}

/** Returns the route as it was when the session followed it. */
export async function findRouteCopy(
  executor: SqlExecutor,
  { routeId, routeVersion }: Pick<Session, 'routeId' | 'routeVersion'>,
): Promise<Route | null> {
  const rows = await executor.executeSql<{ routeJson: string }>(
    'SELECT routeJson FROM routeCopies WHERE routeId = ? AND routeVersion = ?',
    [routeId, routeVersion],
  );
  return rows.length === 0 ? null : (JSON.parse(rows[0].routeJson) as Route);
}

export async function removeUnusedRouteCopies(
  transaction: SqlExecutor,
  routeId: string,
): Promise<void> {
  await transaction.executeSql(
    `DELETE FROM routeCopies
     WHERE routeId = ? AND routeVersion NOT IN (SELECT routeVersion FROM sessions WHERE routeId = ?)`,
    [routeId, routeId],
  );
}
