import {
  findRoute,
  insertRoute,
  updateRoute,
} from '../../database/phone/routeRepository';
import { routeSchema } from '../../domain/routes/routeSchema';
import {
  areDraftsEqual,
  buildNextVersion,
  buildRoute,
} from '../../domain/routes/routeVersions';
import type { Route, RouteDraft } from '../../domain/routes/types';
import type { PhoneRuntime } from '../phoneRuntime';
import { queueRouteUpdate } from '../sync/phoneQueue';

/** Stores every draft as a new route, or none of them. */
export async function saveNewRoutes(
  { database, clock, createId }: PhoneRuntime,
  drafts: readonly RouteDraft[],
): Promise<Route[]> {
  const routes = drafts.map(draft =>
    buildRoute(draft, createId(), clock.getEpochMs()),
  );
  routes.forEach(assertValidRoute);
  await database.runTransaction(async transaction => {
    for (const route of routes) {
      await insertRoute(transaction, route);
    }
  });
  return routes;
}

/** Leaves the route and its `updatedAt` alone when `draft` changes nothing. */
export async function saveRouteChanges(
  { database, clock, createId }: PhoneRuntime,
  routeId: string,
  draft: RouteDraft,
): Promise<Route> {
  return database.runTransaction(async transaction => {
    const storedRoute = await findRoute(transaction, routeId);
    if (storedRoute === null) {
      throw new RangeError(`routeId ${routeId} does not exist`);
    }
    if (areDraftsEqual(storedRoute, draft)) {
      return storedRoute;
    }
    const route = buildNextVersion(storedRoute, draft, clock.getEpochMs());
    assertValidRoute(route);
    await updateRoute(transaction, route);
    await queueRouteUpdate(transaction, { clock, createId }, routeId);
    return route;
  });
}

/** The watch and a restore apply the same schema, so they accept every stored route. */
function assertValidRoute(route: Route): void {
  routeSchema.parse(route);
}
