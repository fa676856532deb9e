import type { SessionSummary } from '../../domain/sessions/sessionSummary';
import type { SqlExecutor } from '../../services/SqlConnection';

export const SESSION_PAGE_SIZE = 50;

/** Newest first. */
export function listSessionSummaries(
  executor: SqlExecutor,
  routeId: string,
  pageIndex: number,
): Promise<SessionSummary[]> {
  return executor.executeSql<SessionSummary>(
    `SELECT id, startAt, utcOffsetMinutes, movingDurationS, routeDurationS, distanceM, avgHr
     FROM sessions WHERE routeId = ? ORDER BY startAt DESC, rowid DESC
     LIMIT ${SESSION_PAGE_SIZE} OFFSET ${pageIndex * SESSION_PAGE_SIZE}`,
    [routeId],
  );
}
