import { randomUUID } from 'node:crypto';
import { readSettings } from '../../src/database/settingsRepository';
import { findWatchRoute } from '../../src/database/watch/watchRouteRepository';
import { findRecordedSession } from '../../src/database/watch/watchSessionRepository';
import { startWatchRuntime } from '../../src/lib/watchRuntime';
import { createTestWatch } from '../createTestWatch';
import { emitFix } from '../simulation/watchMovement';
import { waitForSync } from '../waitForSync';
import { loadSqlDump } from './releasedFiles';
import { ridgeRoute } from './version1Values';

// WatchCore's ReleasedFormatTests.swift does the same with appleWatch.sql.

it('reads the route and its best time', async () => {
  const { database } = await launchWatch();

  expect(await findWatchRoute(database, 'ridge')).toEqual({
    route: ridgeRoute,
    bestProgressProfile: [0, 45, 80],
  });
});

it('reads the settings', async () => {
  const { database } = await launchWatch();

  expect(await readSettings(database)).toMatchObject({
    unit: 'mi',
    diagnosticsEnabled: false,
  });
});

it('sends the waiting session', async () => {
  const { watchLink } = (await launchWatch()).watch;

  watchLink.setStatus('connected');
  await waitForSync();

  expect(watchLink.sentMessages[0]).toMatchObject({
    type: 'session.transfer',
    route: ridgeRoute,
    session: {
      routeDurationS: 90,
      avgHr: 135,
      checkpointSplits: [
        { pointId: 'bridge', durationS: 30 },
        { pointId: 'end', durationS: 60 },
      ],
    },
    track: [
      { t: '2027-01-09T07:00:00.000Z', lat: 46.5, lng: 7.25, hr: 120 },
      { t: '2027-01-09T07:00:30.000Z', lat: 46.501, accuracyM: 4, hr: 130 },
      { t: '2027-01-09T07:01:00.000Z', lat: 46.502, elevationM: null, hr: 140 },
      { t: '2027-01-09T07:01:30.000Z', lat: 46.503, elevationM: 812, hr: 150 },
    ],
  });
});

it('finishes the session that was interrupted after 64 s', async () => {
  const { watch, recorder, database } = await launchWatch();

  await recorder.resumeSession();
  watch.clock.advanceTime(1000);
  emitFix(watch, { lat: 46.502, lng: 7.25 });
  watch.clock.advanceTime(35_000);
  emitFix(watch, { lat: 46.503, lng: 7.25 });
  await recorder.endSession();
  const { id } = await recorder.saveSession();

  expect(await findRecordedSession(database, id)).toMatchObject({
    session: {
      startAt: '2027-01-09T08:00:00.000Z',
      routeDurationS: 100,
      checkpointSplits: [
        { pointId: 'bridge', durationS: 30 },
        { pointId: 'end', durationS: 70 },
      ],
    },
    track: [
      { lat: 46.5, hr: 120, segmentIndex: 0 },
      { lat: 46.501, hr: 130, segmentIndex: 0 },
      { lat: 46.502, hr: 140, segmentIndex: 0 },
      { lat: 46.502, segmentIndex: 1 },
      { lat: 46.503, segmentIndex: 1 },
    ],
  });
});

async function launchWatch() {
  const watch = await createTestWatch();
  const storage = await loadSqlDump('version1/wearOs.sql');
  const runtime = await startWatchRuntime({
    ...watch,
    openSqlConnection: storage.openConnection,
    // The dump already holds the first sequential ids.
    createId: randomUUID,
  });
  return { watch, ...runtime };
}
