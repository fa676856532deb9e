import type { Database } from '../../database/Database';
import type { UnsavedSession } from '../../database/watch/unsavedSessionRepository';
import { createGuidancePlan } from '../../domain/guidance/guidancePlan';
import { selectHapticPattern } from '../../domain/guidance/hapticPattern';
import type { GuidanceEvent } from '../../domain/guidance/types';
import type {
  RecordingCommand,
  RecordingInput,
} from '../../domain/recording/reduceRecordingState';
import { reduceSessionState } from '../../domain/recording/reduceSessionState';
import type { SessionSnapshot } from '../../domain/recording/sessionSnapshot';
import {
  getLastMovingTimeMs,
  getRelaunchTimeMs,
} from '../../domain/recording/sessionTimer';
import type { WatchServices } from '../../services/AppServices';
import type { Listener, Unsubscribe } from '../../services/Emitter';
import type { SqlExecutor } from '../../services/SqlConnection';
import type {
  HeartRateSample,
  LocationSample,
} from '../../services/WatchSensors';
import type { DiagnosticsLog } from '../diagnostics/DiagnosticsLog';
import { SessionWriter } from './SessionWriter';

export interface RecordingDependencies extends WatchServices {
  database: Database;
  diagnostics: DiagnosticsLog;
}

interface ActiveSessionOptions extends UnsavedSession {
  isRecovered: boolean;
  onChange: Listener;
  onGuidanceEvent: Listener<GuidanceEvent>;
}

/** Connects one session's reducer to the sensors, the haptics and the database. */
export class ActiveSession {
  snapshot: SessionSnapshot;
  private readonly writer: SessionWriter;
  /** Session time minus monotonic time. A change of the wall clock does not move it. */
  private readonly timeAnchorMs: number;
  private unsubscribeLocation: Unsubscribe | null = null;
  private unsubscribeTicks: Unsubscribe | null = null;
  private unsubscribeHeartRate: Unsubscribe | null = null;

  constructor(
    private readonly dependencies: RecordingDependencies,
    private readonly options: ActiveSessionOptions,
  ) {
    const { clock, database } = dependencies;
    const { watchRoute, state, isRecovered } = options;
    const { timer } = state.recording;
    const timeMs = isRecovered
      ? getRelaunchTimeMs(timer, clock.getEpochMs())
      : timer.startTimeMs;
    this.timeAnchorMs = timeMs - clock.getMonotonicMs();
    this.writer = new SessionWriter(
      database,
      state,
      isRecovered ? null : watchRoute,
    );
    this.snapshot = {
      ...watchRoute,
      plan: createGuidancePlan(watchRoute.route),
      state,
      isRecovered,
      hasWriteFailed: false,
      hasWorkoutFailed: false,
    };
  }

  applyCommand(command: RecordingCommand): void {
    const monotonicMs = this.dependencies.clock.getMonotonicMs();
    this.applyInput({ type: command, timeMs: this.getTimeMs(monotonicMs) });
  }

  updateSnapshot(changes: Partial<SessionSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...changes };
    this.options.onChange();
  }

  /** Both sensors also run during a pause, so that Resume has a position at once. */
  startSensors(): void {
    const { sensors, workoutService } = this.dependencies;
    this.unsubscribeLocation ??= sensors.onLocation(this.handleLocation);
    this.unsubscribeHeartRate ??= sensors.onHeartRate(this.handleHeartRate);
    // The moving time must also be stored while both sensors are silent.
    this.unsubscribeTicks ??= workoutService.onTick(() =>
      this.applyCommand('tick'),
    );
  }

  stopLocationAndTicks(): void {
    this.unsubscribeLocation?.();
    this.unsubscribeLocation = null;
    this.unsubscribeTicks?.();
    this.unsubscribeTicks = null;
  }

  stopSensors(): void {
    this.stopLocationAndTicks();
    this.unsubscribeHeartRate?.();
    this.unsubscribeHeartRate = null;
  }

  /** Rejects when the write fails. */
  flushBuffer(): Promise<void> {
    return this.monitorWrite(this.writer.flushBuffer());
  }

  /** A failure shows in the snapshot, and the next flush retries. */
  tryFlushBuffer(): Promise<void> {
    return this.flushBuffer().catch(() => undefined);
  }

  runTransaction(
    operation: (transaction: SqlExecutor) => Promise<void>,
  ): Promise<void> {
    return this.monitorWrite(
      this.dependencies.database.runTransaction(operation),
    );
  }

  /** Reflects the outcome of `write` in the snapshot, and logs the first of consecutive failures. */
  private async monitorWrite(write: Promise<void>): Promise<void> {
    try {
      await write;
    } catch (error) {
      if (!this.snapshot.hasWriteFailed) {
        this.dependencies.diagnostics.logEvent('Session write failed', error);
        this.updateSnapshot({ hasWriteFailed: true });
      }
      throw error;
    }
    if (this.snapshot.hasWriteFailed) {
      this.updateSnapshot({ hasWriteFailed: false });
    }
  }

  private readonly handleLocation = (sample: LocationSample): void => {
    const { lat, lng, elevationM, accuracyM } = sample;
    const timeMs = this.getTimeMs(sample.monotonicMs);
    this.applyInput({ type: 'fix', lat, lng, elevationM, accuracyM, timeMs });
  };

  private readonly handleHeartRate = (sample: HeartRateSample): void => {
    const timeMs = this.getTimeMs(sample.monotonicMs);
    this.applyInput({ type: 'heartRate', bpm: sample.bpm, timeMs });
    // Samples arrive in order, so one from after the end shows that no batch is outstanding.
    const { status, timer } = this.snapshot.state.recording;
    if (status === 'completed' && timeMs > getLastMovingTimeMs(timer)) {
      this.stopSensors();
      void this.tryFlushBuffer();
    }
  };

  private applyInput(input: RecordingInput): void {
    const { plan, state } = this.snapshot;
    const step = reduceSessionState(plan, state, input);
    this.writer.bufferStep(step);
    const hapticPattern = selectHapticPattern(step.events);
    if (hapticPattern !== null) {
      this.dependencies.haptics.playPattern(hapticPattern);
    }
    // An announcement is stored at once, so that a relaunch does not repeat it.
    if (hapticPattern !== null || this.writer.isFlushDue()) {
      void this.tryFlushBuffer();
    }
    this.updateSnapshot({ state: step.state });
    step.events.forEach(event => this.options.onGuidanceEvent(event));
  }

  private getTimeMs(monotonicMs: number): number {
    return Math.round(this.timeAnchorMs + monotonicMs);
  }
}
