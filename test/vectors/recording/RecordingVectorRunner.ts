import { findRecordedSession } from '../../../src/database/watch/watchSessionRepository';
import type { LatLng } from '../../../src/domain/geometry/types';
import { selectProgressDistanceM } from '../../../src/domain/guidance/guidanceSelectors';
import { getCurrentBpm } from '../../../src/domain/recording/heartRate';
import type { SessionSnapshot } from '../../../src/domain/recording/sessionSnapshot';
import {
  buildSession,
  isSessionTooShort,
} from '../../../src/domain/recording/sessionSummary';
import type { RecordedSession } from '../../../src/domain/sessions/types';
import {
  startWatchRuntime,
  type WatchRuntime,
} from '../../../src/lib/watchRuntime';
import { startTestWatch, type TestWatch } from '../../createTestWatch';
import {
  createCheckpoint,
  createPosition,
  createRoute,
} from '../../factories/routes';
import { simulateMovement } from '../../simulation/routeSimulator';
import {
  emitFix,
  emitHeartRate,
  waitForWrites,
} from '../../simulation/watchMovement';

/** Meters east and north of latitude 0, longitude 0. */
type Offset = [number, number];

/** docs/recording.md describes each field. */
interface VectorStep {
  moveTo?: Offset[];
  jumpTo?: Offset;
  accuracyM?: number;
  ageS?: number;
  noFixS?: number;
  heartRate?: number | null;
  command?: 'pause' | 'resume' | 'end' | 'save';
  shiftWallClockS?: number;
  restartAfterS?: number;
  isStorageFull?: boolean;
  expected?: object;
}

export interface RecordingVector {
  name: string;
  utcOffsetMinutes?: number;
  steps: VectorStep[];
}

const SPEED_MPS = 5;
const ROUTE_LENGTH_M = 10_000;

export class RecordingVectorRunner {
  /** Returns the values after each of the vector's steps. */
  static async runVector({ steps, utcOffsetMinutes = 0 }: RecordingVector) {
    const route = createRoute({
      points: [
        createCheckpoint(),
        createCheckpoint(createPosition(ROUTE_LENGTH_M, 0)),
      ],
    });
    const { watch, runtime } = await startTestWatch({ routes: [route] });
    watch.clock.utcOffsetMinutes = utcOffsetMinutes;
    await runtime.recorder.startSession(route.id);

    const runner = new RecordingVectorRunner(watch, runtime);
    const values = [];
    for (const step of steps) {
      await runner.runStep(step);
      await waitForWrites();
      values.push(runner.describeValues());
    }
    return values;
  }

  private position = createPosition(0, 0);
  private savedSession: RecordedSession | null = null;

  private constructor(
    private readonly watch: TestWatch,
    private runtime: WatchRuntime,
  ) {}

  private async runStep(step: VectorStep) {
    const { clock, storage } = this.watch;
    if (step.heartRate !== undefined) {
      emitHeartRate(this.watch, step.heartRate, step.ageS);
    } else if (step.noFixS !== undefined) {
      clock.advanceTime(step.noFixS * 1000);
      this.watch.workoutService.emitTick();
    } else if (step.shiftWallClockS !== undefined) {
      clock.setEpochMs(clock.getEpochMs() + step.shiftWallClockS * 1000);
    } else if (step.restartAfterS !== undefined) {
      await this.runtime.stopRuntime();
      clock.advanceTime(step.restartAfterS * 1000);
      this.runtime = await startWatchRuntime(this.watch);
    } else if (step.isStorageFull !== undefined) {
      storage.writeError = step.isStorageFull
        ? new Error('database or disk is full')
        : null;
    } else if (step.command === 'save') {
      const { id } = await this.runtime.recorder.saveSession();
      this.savedSession = await findRecordedSession(this.runtime.database, id);
    } else if (step.command !== undefined) {
      await this.runtime.recorder[`${step.command}Session`]();
    } else {
      await this.emitFixes(step);
    }
  }

  private async emitFixes(step: VectorStep) {
    for (const position of this.listPositions(step)) {
      this.position = position;
      this.watch.clock.advanceTime(1000);
      emitFix(this.watch, position, step);
      await waitForWrites();
    }
  }

  private listPositions({ jumpTo, moveTo = [] }: VectorStep): LatLng[] {
    if (jumpTo !== undefined) {
      return [createPosition(...jumpTo)];
    }
    const line = [
      this.position,
      ...moveTo.map(offset => createPosition(...offset)),
    ];
    return simulateMovement(line, { speedMps: SPEED_MPS }).slice(1);
  }

  private describeValues() {
    const snapshot = this.runtime.recorder.getSnapshot();
    return snapshot
      ? describeSnapshot(snapshot)
      : this.savedSession && describeSavedSession(this.savedSession);
  }
}

function describeSnapshot(snapshot: SessionSnapshot) {
  const session = buildSession(snapshot);
  const { recording, guidance } = snapshot.state;
  return {
    ...session,
    distanceM: Math.round(session.distanceM),
    progressDistanceM: Math.round(selectProgressDistanceM(guidance)),
    currentHr: getCurrentBpm(
      recording.lastReading,
      recording.timer.currentTimeMs,
    ),
    isTooShort: isSessionTooShort(session),
    isRecovered: snapshot.isRecovered,
    hasWriteFailed: snapshot.hasWriteFailed,
  };
}

function describeSavedSession({ session, track }: RecordedSession) {
  const segmentIndexes = [...new Set(track.map(point => point.segmentIndex))];
  return {
    ...session,
    distanceM: Math.round(session.distanceM),
    segmentPointCounts: segmentIndexes.map(
      index => track.filter(point => point.segmentIndex === index).length,
    ),
    trackHr: track.map(point => point.hr),
    trackTimesS: track.map(
      point => (Date.parse(point.t) - Date.parse(session.startAt)) / 1000,
    ),
  };
}
