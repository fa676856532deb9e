import {
  findWatchRoute,
  upsertWatchRoute,
} from '../../database/watch/watchRouteRepository';
import { isNewBest } from '../../domain/guidance/bestTime';
import { getPathKey } from '../../domain/routes/routeVersions';
import type { Route } from '../../domain/routes/types';
import type { Session } from '../../domain/sessions/types';
import type { SqlExecutor } from '../../services/SqlConnection';

/** Lets the next session race `session` even if the phone stays out of reach until then. */
export async function updateBestProfile(
  transaction: SqlExecutor,
  { routeId, routeDurationS, progressProfile }: Session,
  followedRoute: Route,
): Promise<void> {
  const watchRoute = await findWatchRoute(transaction, routeId);
  if (watchRoute === null || routeDurationS === null) {
    return;
  }
  const { route, bestProgressProfile } = watchRoute;
  const isFastest =
    bestProgressProfile === null ||
    isNewBest(routeDurationS, bestProgressProfile);
  if (isFastest && getPathKey(route) === getPathKey(followedRoute)) {
    await upsertWatchRoute(transaction, {
      route,
      bestProgressProfile: progressProfile,
    });
  }
}
