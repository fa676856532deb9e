import { findRouteCopy } from '../../database/phone/routeCopyRepository';
import { findRoute } from '../../database/phone/routeRepository';
import type { RecordedSession, Session } from '../../domain/sessions/types';
import type { SqlExecutor } from '../../services/SqlConnection';
import { loadTrack } from './loadTrack';

/** The result's `route` is the copy that the session followed, under the route's current name. */
export async function loadRecordedSession(
  executor: SqlExecutor,
  session: Session,
): Promise<RecordedSession> {
  const routeCopy = await findRouteCopy(executor, session);
  const currentRoute = await findRoute(executor, session.routeId);
  if (routeCopy === null || currentRoute === null) {
    throw new RangeError(`session ${session.id} has no stored route`);
  }
  return {
    session,
    track: await loadTrack(executor, session.id),
    route: { ...routeCopy, name: currentRoute.name },
  };
}
