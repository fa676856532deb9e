import {
  buildComparison,
  type Comparison,
} from '../../domain/sessions/comparison';
import type { SqlExecutor } from '../../services/SqlConnection';
import { findSessionWithRoute } from './findSessionWithRoute';

/** Reads no tracks. Null when the existing ones of `sessionIds` cannot be compared. */
export async function loadComparison(
  executor: SqlExecutor,
  sessionIds: readonly string[],
): Promise<Comparison | null> {
  const sessions = await Promise.all(
    sessionIds.map(sessionId => findSessionWithRoute(executor, sessionId)),
  );
  return buildComparison(sessions.filter(session => session !== null));
}
