import { findRoute } from '../../database/phone/routeRepository';
import {
  countSessions,
  findBestSession,
} from '../../database/phone/sessionRepository';
import { findWatchStatus } from '../../database/sync/routeStatusRepository';
import type { RouteWatchStatus } from '../../domain/routes/routeSummary';
import type { Route } from '../../domain/routes/types';
import type { Session } from '../../domain/sessions/types';
import type { SqlExecutor } from '../../services/SqlConnection';

export interface RouteDetail {
  route: Route;
  watchStatus: RouteWatchStatus;
  sessionCount: number;
  bestSession: Session | null;
}

/** Returns null when the route does not exist. */
export async function loadRouteDetail(
  database: SqlExecutor,
  routeId: string,
): Promise<RouteDetail | null> {
  const [route, watchStatus, sessionCount, bestSession] = await Promise.all([
    findRoute(database, routeId),
    findWatchStatus(database, routeId),
    countSessions(database, routeId),
    findBestSession(database, routeId),
  ]);
  return (
    route && watchStatus && { route, watchStatus, sessionCount, bestSession }
  );
}
