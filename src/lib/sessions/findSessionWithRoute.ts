import { findRouteCopy } from '../../database/phone/routeCopyRepository';
import { findSession } from '../../database/phone/sessionRepository';
import type { SessionWithRoute } from '../../domain/sessions/types';
import type { SqlExecutor } from '../../services/SqlConnection';

/** Reads a session and the copy of the route that it followed, but not its track. */
export async function findSessionWithRoute(
  executor: SqlExecutor,
  sessionId: string,
): Promise<SessionWithRoute | null> {
  const session = await findSession(executor, sessionId);
  if (session === null) {
    return null;
  }
  const route = await findRouteCopy(executor, session);
  return route && { session, route };
}
