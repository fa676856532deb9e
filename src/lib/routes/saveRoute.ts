import {
  findRoute,
  insertRoute,
  updateRoute,
} from '../../database/phone/routeRepository';
import {
  areDraftsEqual,
  buildNextVersion,
  buildRoute,
} from '../../domain/routes/routeVersions';
import type { Route, RouteDraft } from '../../domain/routes/types';
import { findRouteViolation } from '../../domain/routes/validateRoute';
import type { PhoneRuntime } from '../phoneRuntime';
import { queueRouteUpdate } from '../sync/phoneQueue';

/** Stores every draft as a new route, or none of them. */
export async function saveNewRoutes(
  { database, clock, createId }: PhoneRuntime,
  drafts: readonly RouteDraft[],
): Promise<Route[]> {
  drafts.forEach(assertValidDraft);
  const routes = drafts.map(draft =>
    buildRoute(draft, createId(), clock.getEpochMs()),
  );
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
  assertValidDraft(draft);
  return database.runTransaction(async transaction => {
    const storedRoute = await findRoute(transaction, routeId);
    if (storedRoute === null) {
      throw new RangeError(`routeId ${routeId} does not exist`);
    }
    if (areDraftsEqual(storedRoute, draft)) {
      return storedRoute;
    }
    const route = buildNextVersion(storedRoute, draft, clock.getEpochMs());
    await updateRoute(transaction, route);
    await queueRouteUpdate(transaction, { clock, createId }, routeId);
    return route;
  });
}

function assertValidDraft(draft: RouteDraft): void {
  const violation = findRouteViolation(draft);
  if (violation !== null) {
    throw new RangeError(`draft violates the rule ${violation}`);
  }
}
