import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../context/RuntimeContext';
import { findSession } from '../../database/phone/sessionRepository';
import { buildSessionRouteSource } from '../../domain/routeConversion/sessionRouteSource';
import type { RouteSource } from '../../domain/routeConversion/types';
import { getStartTime } from '../../domain/sessions/sessionTimes';
import type { LocalTime } from '../../domain/units/localTime';
import { loadRecordedSession } from '../../lib/sessions/loadRecordedSession';
import type { SqlExecutor } from '../../services/SqlConnection';

interface SessionRouteSource {
  source: RouteSource;
  routeName: string;
  startTime: LocalTime;
}

/** The data is null when the session does not exist or its track has no line. */
export function useSessionRouteSource(
  sessionId: string,
): UseQueryResult<SessionRouteSource | null> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['sessionRouteSource', sessionId],
    queryFn: () => findSessionRouteSource(database, sessionId),
    staleTime: 'static',
  });
}

async function findSessionRouteSource(
  executor: SqlExecutor,
  sessionId: string,
): Promise<SessionRouteSource | null> {
  const session = await findSession(executor, sessionId);
  if (session === null) {
    return null;
  }
  const recordedSession = await loadRecordedSession(executor, session);
  const source = buildSessionRouteSource(recordedSession);
  const startTime = getStartTime(session);
  return source && { source, routeName: recordedSession.route.name, startTime };
}
