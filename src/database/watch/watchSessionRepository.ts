import {
  joinHeartRates,
  type HeartRateReading,
} from '../../domain/recording/heartRate';
import type { WatchRoute } from '../../domain/recording/watchRoute';
import type {
  RecordedSession,
  Session,
  SessionStatus,
  TrackPoint,
} from '../../domain/sessions/types';
import type { SqlExecutor } from '../../services/SqlConnection';
import { updateRow } from '../rowStatements';
import { readTrack } from '../trackRepository';

/** Returns null for a session that does not exist or is not saved yet. */
export async function findWatchSession(
  executor: SqlExecutor,
  sessionId: string,
): Promise<Session | null> {
  const rows = await executor.executeSql<{
    status: SessionStatus;
    sessionJson: string;
  }>(
    'SELECT status, sessionJson FROM sessions WHERE id = ? AND sessionJson IS NOT NULL',
    [sessionId],
  );
  return rows.length === 0
    ? null
    : {
        ...(JSON.parse(rows[0].sessionJson) as Session),
        status: rows[0].status,
      };
}

/** Everything to transfer. Returns null unless the session is saved and not yet transferred. */
export async function findRecordedSession(
  executor: SqlExecutor,
  sessionId: string,
): Promise<RecordedSession | null> {
  const session = await findWatchSession(executor, sessionId);
  if (session?.status !== 'completed') {
    return null;
  }
  const { route } = await readRouteCopy(executor, sessionId);
  return { session, route, track: await readJoinedTrack(executor, sessionId) };
}

/** Frees the track and the route copy. Only the statistics stay on the watch. */
export async function markSessionTransferred(
  transaction: SqlExecutor,
  sessionId: string,
): Promise<void> {
  for (const tableName of ['trackBlocks', 'heartRateBlocks', 'routeCopies']) {
    await transaction.executeSql(
      `DELETE FROM ${tableName} WHERE sessionId = ?`,
      [sessionId],
    );
  }
  await updateRow(transaction, 'sessions', sessionId, {
    status: 'transferred',
  });
}

/** The saved sessions that the phone has not acknowledged. */
export async function countWaitingSessions(
  executor: SqlExecutor,
): Promise<number> {
  const [{ sessionCount }] = await executor.executeSql<{
    sessionCount: number;
  }>(
    "SELECT COUNT(*) AS sessionCount FROM sessions WHERE status = 'completed'",
  );
  return sessionCount;
}

/** The session must exist and must not be transferred. */
export async function readRouteCopy(
  executor: SqlExecutor,
  sessionId: string,
): Promise<WatchRoute> {
  const [{ watchRouteJson }] = await executor.executeSql<{
    watchRouteJson: string;
  }>('SELECT watchRouteJson FROM routeCopies WHERE sessionId = ?', [sessionId]);
  return JSON.parse(watchRouteJson) as WatchRoute;
}

async function readJoinedTrack(
  executor: SqlExecutor,
  sessionId: string,
): Promise<TrackPoint[]> {
  const rows = await executor.executeSql<{ readingsJson: string }>(
    'SELECT readingsJson FROM heartRateBlocks WHERE sessionId = ? ORDER BY id',
    [sessionId],
  );
  return joinHeartRates(
    await readTrack(executor, sessionId),
    rows.flatMap(row => JSON.parse(row.readingsJson) as HeartRateReading[]),
  );
}
