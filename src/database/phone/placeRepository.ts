import { getPathLine } from '../../domain/routes/routePath';
import type { Route } from '../../domain/routes/types';
import { normalizeSearchText } from '../../domain/text/unicodeText';
import type { Place } from '../../services/PlaceSearch';
import type { SqlExecutor } from '../../services/SqlConnection';
import { insertRow } from '../rowStatements';

const MAX_RESULT_COUNT = 20;

type RoutePlace = Omit<Place, 'id' | 'routeName'>;

/** Indexes the route's name at its start, and each labelled marker. */
export async function replaceRoutePlaces(
  transaction: SqlExecutor,
  route: Route,
): Promise<void> {
  await transaction.executeSql('DELETE FROM places WHERE routeId = ?', [
    route.id,
  ]);
  for (const place of listRoutePlaces(route)) {
    await insertRow(transaction, 'places', {
      ...place,
      routeId: route.id,
      normalizedName: normalizeSearchText(place.name),
    });
  }
}

/** Matches any part of a name, ignoring case and accents. Earlier matches come first. */
export function searchPlaces(
  executor: SqlExecutor,
  query: string,
): Promise<Place[]> {
  const normalizedQuery = normalizeSearchText(query);
  return executor.executeSql<Place>(
    `SELECT CAST(places.rowid AS TEXT) AS id, kind, places.name AS name, emoji, lat, lng,
       CASE kind WHEN 'marker' THEN routes.name END AS routeName
     FROM places JOIN routes ON routes.id = places.routeId
     WHERE instr(places.normalizedName, ?) > 0
     ORDER BY instr(places.normalizedName, ?), places.normalizedName
     LIMIT ${MAX_RESULT_COUNT}`,
    [normalizedQuery, normalizedQuery],
  );
}

function listRoutePlaces(route: Route): RoutePlace[] {
  const [start] = getPathLine(route);
  const places: RoutePlace[] = [
    {
      kind: 'route',
      name: route.name,
      emoji: null,
      lat: start.lat,
      lng: start.lng,
    },
  ];
  for (const { kind, label, emoji, lat, lng } of route.points) {
    if (kind === 'marker' && label !== null) {
      places.push({ kind, name: label, emoji, lat, lng });
    }
  }
  return places;
}
