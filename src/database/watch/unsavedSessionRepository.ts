import type { HeartRateReading } from '../../domain/recording/heartRate';
import type { SessionState } from '../../domain/recording/reduceSessionState';
import type { WatchRoute } from '../../domain/recording/watchRoute';
import type { Session } from '../../domain/sessions/types';
import type { SqlExecutor } from '../../services/SqlConnection';
import { insertRow, updateRow } from '../rowStatements';
import { readRouteCopy } from './watchSessionRepository';

/** The one session between Start and Save or Discard. */
export interface UnsavedSession {
  watchRoute: WatchRoute;
  state: SessionState;
}

/** The same transaction must also call `writeSessionState`. */
export async function insertUnsavedSession(
  transaction: SqlExecutor,
  sessionId: string,
  watchRoute: WatchRoute,
): Promise<void> {
  await insertRow(transaction, 'sessions', { id: sessionId });
  await insertRow(transaction, 'routeCopies', {
    sessionId,
    watchRouteJson: JSON.stringify(watchRoute),
  });
}

export async function writeSessionState(
  transaction: SqlExecutor,
  state: SessionState,
): Promise<void> {
  await transaction.executeSql(
    'INSERT OR REPLACE INTO sessionStates (sessionId, stateJson) VALUES (?, ?)',
    [state.sessionId, JSON.stringify(state)],
  );
}

export async function appendHeartRateReadings(
  transaction: SqlExecutor,
  sessionId: string,
  readings: readonly HeartRateReading[],
): Promise<void> {
  if (readings.length > 0) {
    await insertRow(transaction, 'heartRateBlocks', {
      sessionId,
      readingsJson: JSON.stringify(readings),
    });
  }
}

export async function findUnsavedSession(
  executor: SqlExecutor,
): Promise<UnsavedSession | null> {
  const rows = await executor.executeSql<{ stateJson: string }>(
    'SELECT stateJson FROM sessionStates',
  );
  if (rows.length === 0) {
    return null;
  }
  const state = JSON.parse(rows[0].stateJson) as SessionState;
  return { state, watchRoute: await readRouteCopy(executor, state.sessionId) };
}

export async function markSessionSaved(
  transaction: SqlExecutor,
  session: Session,
): Promise<void> {
  await transaction.executeSql(
    'DELETE FROM sessionStates WHERE sessionId = ?',
    [session.id],
  );
  await updateRow(transaction, 'sessions', session.id, {
    status: session.status,
    sessionJson: JSON.stringify(session),
  });
}

/** Cascades to the session's state, route copy, track and heart rate. */
export async function removeUnsavedSession(
  transaction: SqlExecutor,
  sessionId: string,
): Promise<void> {
  await transaction.executeSql(
    'DELETE FROM sessions WHERE id = ? AND sessionJson IS NULL',
    [sessionId],
  );
}
