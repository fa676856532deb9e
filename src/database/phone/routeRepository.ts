import { computeRouteOutline } from '../../domain/routes/routeOutline';
import { getPathKey } from '../../domain/routes/routeVersions';
import type { Route, RoutePoint } from '../../domain/routes/types';
import { normalizeSearchText } from '../../domain/text/unicodeText';
import type { SqlExecutor } from '../../services/SqlConnection';
import { insertRow, updateRow, type ColumnValues } from '../rowStatements';
import { replaceRoutePlaces } from './placeRepository';
import { replaceRouteTags } from './tagRepository';

interface RouteRow extends Omit<Route, 'loop' | 'tags' | 'points'> {
  isLoop: number;
  tagsJson: string;
  pointsJson: string;
}

export async function findRoute(
  executor: SqlExecutor,
  routeId: string,
): Promise<Route | null> {
  const rows = await executor.executeSql<RouteRow>(
    `SELECT id, name, isLoop, totalDistanceM, createdAt, updatedAt, syncedToWatchAt, tagsJson, pointsJson
     FROM routes WHERE id = ?`,
    [routeId],
  );
  return rows.length === 0 ? null : parseRouteRow(rows[0]);
}

export async function listRouteIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.executeSql<{ id: string }>(
    'SELECT id FROM routes ORDER BY id',
  );
  return rows.map(row => row.id);
}

export async function insertRoute(
  transaction: SqlExecutor,
  route: Route,
): Promise<void> {
  await insertRow(transaction, 'routes', {
    id: route.id,
    ...serializeRoute(route),
  });
  await replaceRouteTags(transaction, route);
  await replaceRoutePlaces(transaction, route);
}

export async function updateRoute(
  transaction: SqlExecutor,
  route: Route,
): Promise<void> {
  await updateRow(transaction, 'routes', route.id, serializeRoute(route));
  await replaceRouteTags(transaction, route);
  await replaceRoutePlaces(transaction, route);
}

/** Cascades to the route's sessions and their tracks. */
export async function removeRoute(
  transaction: SqlExecutor,
  routeId: string,
): Promise<void> {
  await transaction.executeSql('DELETE FROM routes WHERE id = ?', [routeId]);
}

function serializeRoute(route: Route): ColumnValues {
  return {
    name: route.name,
    normalizedName: normalizeSearchText(route.name),
    isLoop: Number(route.loop),
    totalDistanceM: route.totalDistanceM,
    pointCount: route.points.length,
    createdAt: route.createdAt,
    updatedAt: route.updatedAt,
    syncedToWatchAt: route.syncedToWatchAt,
    tagsJson: JSON.stringify(route.tags),
    outlineJson: JSON.stringify(computeRouteOutline(route)),
    pathKey: getPathKey(route),
    pointsJson: JSON.stringify(route.points),
  };
}

function parseRouteRow({
  isLoop,
  tagsJson,
  pointsJson,
  ...fields
}: RouteRow): Route {
  return {
    ...fields,
    loop: isLoop === 1,
    tags: JSON.parse(tagsJson) as string[],
    points: JSON.parse(pointsJson) as RoutePoint[],
  };
}
