import { findRoute } from '../../database/phone/routeRepository';
import { findBestSession } from '../../database/phone/sessionRepository';
import { getPathKey } from '../../domain/routes/routeVersions';
import { locateSplits, type LocatedSplit } from '../../domain/sessions/splits';
import type { SessionWithRoute } from '../../domain/sessions/types';
import type { SqlExecutor } from '../../services/SqlConnection';
import { findSessionWithRoute } from './findSessionWithRoute';

export interface SessionDetail extends SessionWithRoute {
  /** The route's current name. */
  routeName: string;
  hasRouteChanged: boolean;
  isBest: boolean;
  /** The route's best time. Null without one, and when the session followed another path. */
  bestDurationS: number | null;
  splits: LocatedSplit[];
}

/** Everything about a session that needs no track. Null when the session does not exist. */
export async function loadSessionDetail(
  executor: SqlExecutor,
  sessionId: string,
): Promise<SessionDetail | null> {
  const sessionWithRoute = await findSessionWithRoute(executor, sessionId);
  if (sessionWithRoute === null) {
    return null;
  }
  const { session, route } = sessionWithRoute;
  const currentRoute = (await findRoute(executor, route.id)) ?? route;
  const bestSession =
    getPathKey(route) === getPathKey(currentRoute)
      ? await findBestSession(executor, route.id)
      : null;

  return {
    session,
    route,
    routeName: currentRoute.name,
    hasRouteChanged: session.routeVersion < currentRoute.updatedAt,
    isBest: bestSession?.id === session.id,
    bestDurationS: bestSession?.routeDurationS ?? null,
    splits: locateSplits(sessionWithRoute),
  };
}
