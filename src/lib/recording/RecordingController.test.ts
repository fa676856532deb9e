import { startTestWatch } from '../../../test/createTestWatch';
import {
  createCheckpoint,
  createPosition,
  createRoute,
} from '../../../test/factories/routes';
import { FakeClock } from '../../../test/fakes/FakeClock';
import {
  emitHeartRate,
  moveWatch,
} from '../../../test/simulation/watchMovement';
import { listOutboxEntries } from '../../database/sync/outboxRepository';
import {
  findWatchRoute,
  removeWatchRoute,
} from '../../database/watch/watchRouteRepository';
import { findRecordedSession } from '../../database/watch/watchSessionRepository';
import { startWatchRuntime } from '../watchRuntime';
import type { RecordingController } from './RecordingController';

const DISK_FULL = new Error('database or disk is full');

const route = createRoute({
  points: [createCheckpoint(), createCheckpoint(createPosition(500, 0))],
});

async function startSession() {
  const { watch, runtime } = await startTestWatch({ routes: [route] });
  await runtime.recorder.startSession(route.id);
  return { watch, ...runtime };
}

async function endAndSave(recorder: RecordingController) {
  await recorder.endSession();
  return recorder.saveSession();
}

function createEastwardLine(fromM: number, toM: number) {
  return [createPosition(fromM, 0), createPosition(toM, 0)];
}

describe('system services', () => {
  it('keeps the workout running while paused', async () => {
    const { watch, recorder } = await startSession();

    await recorder.pauseSession();

    expect(watch.workoutService.activeRouteName).toBe('River Run');
  });

  it('stops the workout and the receiver at End', async () => {
    const { watch, recorder } = await startSession();

    await recorder.endSession();

    expect(watch.workoutService.activeRouteName).toBeNull();
    expect(watch.sensors.location.isRunning).toBe(false);
  });

  it('stops the heart rate sensor at its first sample after End', async () => {
    const { watch, recorder } = await startSession();
    await recorder.endSession();
    watch.clock.advanceTime(1000);

    emitHeartRate(watch, 120);

    expect(watch.sensors.heartRate.isRunning).toBe(false);
  });

  it('records and guides without scheduling a timeout', async () => {
    const { watch, runtime } = await startTestWatch({ routes: [route] });
    const scheduleTimeout = jest.spyOn(watch.clock, 'scheduleTimeout');
    await runtime.recorder.startSession(route.id);

    await moveWatch(watch, route.points);

    expect(watch.haptics.playedPatterns).toEqual(['checkpoint', 'finish']);
    expect(scheduleTimeout).not.toHaveBeenCalled();
  });
});

describe('a kill', () => {
  it.each([60, 61, 62, 63, 64, 65])(
    'loses at most 5 s of %d s',
    async durationS => {
      const { watch, stopRuntime } = await startSession();
      await moveWatch(watch, createEastwardLine(0, durationS * 5));
      await stopRuntime();

      const { recorder } = await startWatchRuntime(watch);

      const session = await endAndSave(recorder);
      expect(session.movingDurationS).toBeGreaterThanOrEqual(durationS - 5);
    },
  );

  it('continues after a reboot has reset the monotonic clock', async () => {
    const { watch, recorder, stopRuntime } = await startSession();
    await moveWatch(watch, createEastwardLine(0, 200));
    await recorder.pauseSession();
    await stopRuntime();
    const rebootedWatch = {
      ...watch,
      clock: new FakeClock('2027-01-09T07:05:00.000Z'),
    };
    const runtime = await startWatchRuntime(rebootedWatch);

    await runtime.recorder.resumeSession();
    await moveWatch(rebootedWatch, createEastwardLine(200, 500));

    expect(await endAndSave(runtime.recorder)).toMatchObject({
      movingDurationS: 100,
      endAt: '2027-01-09T07:06:00.000Z',
    });
  });
});

describe('saving', () => {
  it('queues the transfer', async () => {
    const { recorder, database } = await startSession();

    const session = await endAndSave(recorder);

    expect(await listOutboxEntries(database)).toContainEqual(
      expect.objectContaining({
        type: 'session.transfer',
        subjectId: session.id,
      }),
    );
  });

  it('keeps the route that the phone deleted during the session', async () => {
    const { watch, recorder, database } = await startSession();
    await removeWatchRoute(database, route.id);
    await moveWatch(watch, route.points);

    const session = await endAndSave(recorder);

    expect(await findRecordedSession(database, session.id)).toMatchObject({
      route,
      session: { pointsReached: 2 },
    });
  });

  it('saves every point of a session that ran entirely on full storage', async () => {
    const { watch, runtime } = await startTestWatch({ routes: [route] });
    watch.storage.writeError = DISK_FULL;
    await runtime.recorder.startSession(route.id);
    await moveWatch(watch, route.points);
    await expect(endAndSave(runtime.recorder)).rejects.toBe(DISK_FULL);
    watch.storage.writeError = null;

    const { id } = await runtime.recorder.saveSession();

    const recordedSession = await findRecordedSession(runtime.database, id);
    expect(recordedSession?.track).toHaveLength(101);
  });

  it('makes a first finish the best time on the watch', async () => {
    const { watch, recorder, database } = await startSession();
    await moveWatch(watch, route.points);

    const session = await endAndSave(recorder);

    expect(await findWatchRoute(database, route.id)).toMatchObject({
      bestProgressProfile: session.progressProfile,
    });
  });

  it('logs consecutive write failures once', async () => {
    const { watch, diagnostics } = await startSession();
    watch.storage.writeError = DISK_FULL;

    await moveWatch(watch, route.points);

    expect(diagnostics.getEntries()).toMatchObject([
      { event: 'Session write failed' },
    ]);
  });

  it('refuses Discard while Save is running', async () => {
    const { recorder } = await startSession();
    await recorder.endSession();

    const results = await Promise.allSettled([
      recorder.saveSession(),
      recorder.discardSession(),
    ]);

    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { status: 'rejected' },
    ]);
  });

  it('refuses a second session before the first is saved', async () => {
    const { recorder } = await startSession();

    await expect(recorder.startSession(route.id)).rejects.toThrow(
      'not saved or discarded',
    );
  });

  it('leaves no track after Discard', async () => {
    const { watch, recorder, database } = await startSession();
    await moveWatch(watch, route.points);
    await recorder.endSession();

    await recorder.discardSession();

    expect(await database.executeSql('SELECT id FROM trackBlocks')).toEqual([]);
  });
});

describe('a long session', () => {
  async function measureMinute(
    { watch, recorder }: Awaited<ReturnType<typeof startSession>>,
    fromM: number,
  ) {
    const initialStatementCount = watch.storage.statementCount;
    await moveWatch(watch, createEastwardLine(fromM, fromM + 300), {
      bpm: 150,
    });
    return {
      statementCount: watch.storage.statementCount - initialStatementCount,
      stateLength: JSON.stringify(recorder.getSnapshot()?.state).length,
    };
  }

  it('needs no more statements or state after an hour than after two minutes', async () => {
    const session = await startSession();
    await moveWatch(session.watch, createEastwardLine(0, 600));
    const earlyMinute = await measureMinute(session, 600);
    await moveWatch(session.watch, createEastwardLine(900, 18_000), {
      bpm: 150,
    });

    const lateMinute = await measureMinute(session, 18_000);

    expect(lateMinute.statementCount).toBe(earlyMinute.statementCount);
    expect(lateMinute.stateLength).toBeLessThan(earlyMinute.stateLength * 1.1);
  });
});
