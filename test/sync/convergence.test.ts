import fc from 'fast-check';
import { findRoute } from '../../src/database/phone/routeRepository';
import { readSettings } from '../../src/database/settingsRepository';
import { listOutboxEntries } from '../../src/database/sync/outboxRepository';
import { readWatchSummary } from '../../src/database/sync/watchSummaryRepository';
import { readTrack } from '../../src/database/trackRepository';
import { findWatchRoute } from '../../src/database/watch/watchRouteRepository';
import { countWaitingSessions } from '../../src/database/watch/watchSessionRepository';
import {
  scheduleArbitrary,
  ScheduleRunner,
  type Schedule,
} from './ScheduleRunner';
import { listIds } from './SyncModel';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 100);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = 60_000 + SCHEDULE_COUNT * 1000;

it(
  'converges after any schedule of user actions, link faults, full storage and restarts',
  () =>
    fc.assert(fc.asyncProperty(scheduleArbitrary, checkSchedule), {
      seed: SEED,
      numRuns: SCHEDULE_COUNT,
    }),
  TIMEOUT_MS,
);

async function checkSchedule(schedule: Schedule) {
  const runner = await ScheduleRunner.start();
  try {
    await runner.runSchedule(schedule);

    await expectSentContentOnWatch(runner);
    await expectSessionsOnPhone(runner);
    await expectNothingPending(runner);
  } finally {
    await runner.closeDevices();
  }
}

async function expectSentContentOnWatch({ devices, model }: ScheduleRunner) {
  const { database } = devices.watch;
  const routeIds = [...model.sentRouteIds].sort();
  expect(await listIds(database, 'routes')).toEqual(routeIds);
  expect((await readSettings(database)).unit).toBe(model.unit);
  for (const routeId of routeIds) {
    const route = await findRoute(devices.phone.database, routeId);
    expect(await findWatchRoute(database, routeId)).toMatchObject({
      route: { name: route?.name, updatedAt: route?.updatedAt },
      bestProgressProfile: route && model.getBestProfile(route),
    });
  }
}

async function expectSessionsOnPhone({ devices, model }: ScheduleRunner) {
  const { database } = devices.phone;
  expect(await listIds(database, 'sessions')).toEqual(
    [...model.sessionsById.keys()].sort(),
  );
  for (const [sessionId, { track }] of model.sessionsById) {
    expect(await readTrack(database, sessionId)).toEqual(track);
  }
}

async function expectNothingPending({ devices, model }: ScheduleRunner) {
  const { phone, watch } = devices;
  expect(await listOutboxEntries(phone.database)).toEqual([]);
  expect(await listOutboxEntries(watch.database)).toEqual([]);
  expect(await countWaitingSessions(watch.database)).toBe(0);
  expect(await listIds(watch.database, 'trackBlocks')).toEqual([]);
  expect(await readWatchSummary(phone.database)).toMatchObject({
    routeCount: model.sentRouteIds.size,
    waitingRouteCount: 0,
  });
}
