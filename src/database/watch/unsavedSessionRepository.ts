import type { HeartRateReading } from '../../domain/recording/heartRate';
import type { SessionState } from '../../domain/recording/reduceSessionState';
import {
  EMPTY_TIMING_HISTORIES,
  haveSameTimingHistories,
  replaceTimingHistories,
  selectTimingHistories,
  type TimingHistories,
} from '../../domain/recording/timingHistories';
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

/** `storedState` is the last committed state, or null when that is unknown. */
export async function writeSessionState(
  transaction: SqlExecutor,
  state: SessionState,
  storedState: SessionState | null,
): Promise<void> {
  const stateWithoutHistories = replaceTimingHistories(
    state,
    EMPTY_TIMING_HISTORIES,
  );
  await transaction.executeSql(
    'INSERT OR REPLACE INTO sessionStates (sessionId, stateJson) VALUES (?, ?)',
    [state.sessionId, JSON.stringify(stateWithoutHistories)],
  );
  if (storedState === null || !haveSameTimingHistories(state, storedState)) {
    await transaction.executeSql(
      'INSERT OR REPLACE INTO timingHistories (sessionId, historiesJson) VALUES (?, ?)',
      [state.sessionId, JSON.stringify(selectTimingHistories(state))],
    );
  }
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
  const rows = await executor.executeSql<{
    stateJson: string;
    historiesJson: string;
  }>(
    'SELECT stateJson, historiesJson FROM sessionStates JOIN timingHistories USING (sessionId)',
  );
  if (rows.length === 0) {
    return null;
  }
  const state = replaceTimingHistories(
    JSON.parse(rows[0].stateJson) as SessionState,
    JSON.parse(rows[0].historiesJson) as TimingHistories,
  );
  return { state, watchRoute: await readRouteCopy(executor, state.sessionId) };
}

export async function markSessionSaved(
  transaction: SqlExecutor,
  session: Session,
): Promise<void> {
  for (const tableName of ['sessionStates', 'timingHistories']) {
    await transaction.executeSql(
      `DELETE FROM ${tableName} WHERE sessionId = ?`,
      [session.id],
    );
  }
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
