import { appendTrackPoints } from '../../src/database/trackRepository';
import {
  appendHeartRateReadings,
  insertUnsavedSession,
  markSessionSaved,
} from '../../src/database/watch/unsavedSessionRepository';
import type { RecordedSession } from '../../src/domain/sessions/types';
import { queueSessionTransfer } from '../../src/lib/sync/watchSync';
import type { WatchRuntime } from '../../src/lib/watchRuntime';

/** Writes what recording and Save would have written, without running the sensors. */
export function storeWatchSession(
  runtime: WatchRuntime,
  { session, track, route }: RecordedSession,
) {
  const readings = track.flatMap(({ t, hr }) =>
    hr === null ? [] : [{ timeMs: Date.parse(t), bpm: hr }],
  );
  return runtime.database.runTransaction(async transaction => {
    await insertUnsavedSession(transaction, session.id, {
      route,
      bestProgressProfile: null,
    });
    await appendTrackPoints(transaction, session.id, track);
    await appendHeartRateReadings(transaction, session.id, readings);
    await markSessionSaved(transaction, session);
    await queueSessionTransfer(transaction, runtime, session.id);
  });
}
