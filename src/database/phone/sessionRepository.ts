import type {
  CheckpointSplit,
  ProgressProfile,
  RecordedSession,
  Session,
} from '../../domain/sessions/types';
import type { SqlExecutor } from '../../services/SqlConnection';
import { insertRow } from '../rowStatements';
import { appendTrackPoints } from '../trackRepository';
import {
  insertRouteCopy,
  removeUnusedRouteCopies,
} from './routeCopyRepository';

interface SessionRow extends Omit<
  Session,
  'checkpointSplits' | 'progressProfile'
> {
  checkpointSplitsJson: string;
  progressProfileJson: string;
}

/** The session's route must exist. */
export async function insertSession(
  transaction: SqlExecutor,
  { session, track, route }: RecordedSession,
): Promise<void> {
  await insertRouteCopy(transaction, route);
  await insertSessionRow(transaction, session);
  await appendTrackPoints(transaction, session.id, track);
}

/** The caller stores the session's route copy and track. */
export function insertSessionRow(
  transaction: SqlExecutor,
  { checkpointSplits, progressProfile, ...fields }: Session,
): Promise<void> {
  return insertRow(transaction, 'sessions', {
    ...fields,
    checkpointSplitsJson: JSON.stringify(checkpointSplits),
    progressProfileJson: JSON.stringify(progressProfile),
  });
}

/** Sessions on the same version of the route are adjacent. */
export async function listSessionIds(
  executor: SqlExecutor,
  routeId: string,
): Promise<string[]> {
  const rows = await executor.executeSql<{ id: string }>(
    'SELECT id FROM sessions WHERE routeId = ? ORDER BY routeVersion, rowid',
    [routeId],
  );
  return rows.map(row => row.id);
}

export async function findSession(
  executor: SqlExecutor,
  sessionId: string,
): Promise<Session | null> {
  const rows = await executor.executeSql<SessionRow>(
    'SELECT * FROM sessions WHERE id = ?',
    [sessionId],
  );
  return rows.length === 0 ? null : parseSessionRow(rows[0]);
}

/** The fastest finished session on the route's current path. The earlier one wins a tie. */
export async function findBestSession(
  executor: SqlExecutor,
  routeId: string,
): Promise<Session | null> {
  const rows = await executor.executeSql<SessionRow>(
    `SELECT * FROM sessions WHERE id = (
       SELECT id FROM sessions
       WHERE routeId = ? AND routeDurationS IS NOT NULL AND routeVersion IN (
         SELECT routeVersion FROM routeCopies JOIN routes ON routes.id = routeCopies.routeId
         WHERE routes.id = ? AND routeCopies.pathKey = routes.pathKey)
       ORDER BY routeDurationS, startAt LIMIT 1)`,
    [routeId, routeId],
  );
  return rows.length === 0 ? null : parseSessionRow(rows[0]);
}

export async function countSessions(
  executor: SqlExecutor,
  routeId: string,
): Promise<number> {
  const [{ sessionCount }] = await executor.executeSql<{
    sessionCount: number;
  }>('SELECT COUNT(*) AS sessionCount FROM sessions WHERE routeId = ?', [
    routeId,
  ]);
  return sessionCount;
}

/** Cascades to the session's track. */
export async function removeSession(
  transaction: SqlExecutor,
  { id, routeId }: Pick<Session, 'id' | 'routeId'>,
): Promise<void> {
  await transaction.executeSql('DELETE FROM sessions WHERE id = ?', [id]);
  await removeUnusedRouteCopies(transaction, routeId);
}

function parseSessionRow({
  checkpointSplitsJson,
  progressProfileJson,
  ...fields
}: SessionRow): Session {
  return {
    ...fields,
    checkpointSplits: JSON.parse(checkpointSplitsJson) as CheckpointSplit[],
    progressProfile: JSON.parse(progressProfileJson) as ProgressProfile,
  };
}
