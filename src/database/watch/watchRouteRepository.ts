import type {
  WatchRoute,
  WatchRouteSummary,
} from '../../domain/recording/watchRoute';
import {
  computeRouteOutline,
  type RouteOutline,
} from '../../domain/routes/routeOutline';
import type { Route } from '../../domain/routes/types';
import type { ProgressProfile } from '../../domain/sessions/types';
import { normalizeSearchText } from '../../domain/text/unicodeText';
import type { SqlExecutor } from '../../services/SqlConnection';
import { insertRow } from '../rowStatements';

interface SummaryRow extends Omit<WatchRouteSummary, 'outline'> {
  outlineJson: string;
}

export async function upsertWatchRoute(
  transaction: SqlExecutor,
  { route, bestProgressProfile }: WatchRoute,
): Promise<void> {
  await removeWatchRoute(transaction, route.id);
  await insertRow(transaction, 'routes', {
    id: route.id,
    name: route.name,
    normalizedName: normalizeSearchText(route.name),
    totalDistanceM: route.totalDistanceM,
    outlineJson: JSON.stringify(computeRouteOutline(route)),
    bestProgressProfileJson: JSON.stringify(bestProgressProfile),
    routeJson: JSON.stringify(route),
  });
}

/** The route's sessions stay. */
export async function removeWatchRoute(
  transaction: SqlExecutor,
  routeId: string,
): Promise<void> {
  await transaction.executeSql('DELETE FROM routes WHERE id = ?', [routeId]);
}

export async function findWatchRoute(
  executor: SqlExecutor,
  routeId: string,
): Promise<WatchRoute | null> {
  const rows = await executor.executeSql<{
    routeJson: string;
    bestProgressProfileJson: string;
  }>('SELECT routeJson, bestProgressProfileJson FROM routes WHERE id = ?', [
    routeId,
  ]);
  if (rows.length === 0) {
    return null;
  }
  return {
    route: JSON.parse(rows[0].routeJson) as Route,
    bestProgressProfile: JSON.parse(
      rows[0].bestProgressProfileJson,
    ) as ProgressProfile | null,
  };
}

/** Sorted by name, ignoring case and accents. */
export async function listWatchRouteSummaries(
  executor: SqlExecutor,
): Promise<WatchRouteSummary[]> {
  const rows = await executor.executeSql<SummaryRow>(
    'SELECT id, name, totalDistanceM, outlineJson FROM routes ORDER BY normalizedName, id',
  );
  return rows.map(({ outlineJson, ...fields }) => ({
    ...fields,
    outline: JSON.parse(outlineJson) as RouteOutline,
  }));
}
