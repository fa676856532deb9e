import { findRouteCopy } from '../src/database/phone/routeCopyRepository';
import { findRoute, listRouteIds } from '../src/database/phone/routeRepository';
import {
  findSession,
  listSessionIds,
} from '../src/database/phone/sessionRepository';
import { readSettings } from '../src/database/settingsRepository';
import { readTrack } from '../src/database/trackRepository';
import type { SqlExecutor } from '../src/services/SqlConnection';

/** Everything that the user has stored on the phone, with routes in id order. */
export async function readPhoneData(database: SqlExecutor) {
  const routeIds = await listRouteIds(database);
  const sessionIds = await Promise.all(
    routeIds.map(routeId => listSessionIds(database, routeId)),
  );
  return {
    routes: await Promise.all(
      routeIds.map(routeId => findRoute(database, routeId).then(requireRecord)),
    ),
    sessions: await Promise.all(
      sessionIds.flat().map(sessionId => readSessionData(database, sessionId)),
    ),
    settings: await readSettings(database),
  };
}

async function readSessionData(database: SqlExecutor, sessionId: string) {
  const session = requireRecord(await findSession(database, sessionId));
  return {
    session,
    route: await findRouteCopy(database, session),
    track: await readTrack(database, sessionId),
  };
}

function requireRecord<Value>(value: Value | null) {
  if (value === null) {
    throw new Error('A listed id has no record');
  }
  return value;
}
