import {
  findUnsavedSession,
  markSessionSaved,
  removeUnsavedSession,
  type UnsavedSession,
} from '../../database/watch/unsavedSessionRepository';
import { findWatchRoute } from '../../database/watch/watchRouteRepository';
import type { GuidanceEvent } from '../../domain/guidance/types';
import type { RecordingStatus } from '../../domain/recording/reduceRecordingState';
import {
  createSessionState,
  recoverSessionState,
} from '../../domain/recording/reduceSessionState';
import type { SessionSnapshot } from '../../domain/recording/sessionSnapshot';
import { buildSession } from '../../domain/recording/sessionSummary';
import type { Session } from '../../domain/sessions/types';
import { Emitter } from '../../services/Emitter';
import { queueSessionTransfer } from '../sync/watchSync';
import { ActiveSession, type RecordingDependencies } from './ActiveSession';
import { updateBestProfile } from './updateBestProfile';

/**
 * Runs the watch's session from Start to Save or Discard. Native events drive it, because timers
 * and rendering stop while the screen is off.
 */
export class RecordingController {
  /** Recovers the session that the previous launch left unsaved. */
  static async load(
    dependencies: RecordingDependencies,
  ): Promise<RecordingController> {
    const controller = new RecordingController(dependencies);
    const storedSession = await findUnsavedSession(dependencies.database);
    if (storedSession !== null) {
      controller.openSession({
        watchRoute: storedSession.watchRoute,
        state: recoverSessionState(storedSession.state),
        isRecovered: true,
      });
    }
    return controller;
  }

  private session: ActiveSession | null = null;
  private isClosingSession = false;
  private readonly changes = new Emitter();
  private readonly guidanceEvents = new Emitter<GuidanceEvent>();

  readonly onChange = this.changes.subscribe;
  readonly onGuidanceEvent = this.guidanceEvents.subscribe;

  private constructor(private readonly dependencies: RecordingDependencies) {}

  readonly getSnapshot = (): SessionSnapshot | null =>
    this.session?.snapshot ?? null;

  /** Starts even when the storage is full: guidance works, and the writes are retried. */
  async startSession(routeId: string): Promise<void> {
    const { database, clock, createId } = this.dependencies;
    const watchRoute = await findWatchRoute(database, routeId);
    if (watchRoute === null) {
      throw new RangeError(`routeId ${routeId} does not exist`);
    }
    if (this.session !== null) {
      throw new Error('The previous session is not saved or discarded');
    }
    const startTimeMs = Math.round(clock.getEpochMs());
    const utcOffsetMinutes = clock.getUtcOffsetMinutes(startTimeMs);
    const state = createSessionState(createId(), startTimeMs, utcOffsetMinutes);
    await this.startWorkout(
      this.openSession({ watchRoute, state, isRecovered: false }),
    );
  }

  /** Brings the time up to date for the display. */
  readonly advanceTime = (): void => {
    if (this.getSnapshot()?.state.recording.status !== 'completed') {
      this.session?.applyCommand('tick');
    }
  };

  async pauseSession(): Promise<void> {
    const session = this.requireSession('recording');
    session.applyCommand('pause');
    await session.tryFlushBuffer();
  }

  async resumeSession(): Promise<void> {
    const session = this.requireSession('paused');
    session.applyCommand('resume');
    if (session.snapshot.isRecovered) {
      session.updateSnapshot({ isRecovered: false });
      await this.startWorkout(session);
    }
  }

  /** The heart rate sensor keeps running until it has delivered its last batch. */
  async endSession(): Promise<void> {
    const { workoutService, diagnostics } = this.dependencies;
    const session = this.requireSession('recording', 'paused');
    session.applyCommand('end');
    session.stopLocationAndTicks();
    await session.tryFlushBuffer();
    await workoutService
      .stopWorkout()
      .catch(error => diagnostics.logEvent('Workout stop failed', error));
  }

  /** Rejects when a write fails. The session then stays, and can be saved again. */
  saveSession(): Promise<Session> {
    return this.closeSession(async activeSession => {
      await activeSession.flushBuffer();
      const { snapshot } = activeSession;
      const session = buildSession(snapshot);
      await activeSession.runTransaction(async transaction => {
        await markSessionSaved(transaction, session);
        await queueSessionTransfer(transaction, this.dependencies, session.id);
        await updateBestProfile(transaction, session, snapshot.route);
      });
      return session;
    });
  }

  discardSession(): Promise<void> {
    return this.closeSession(async session => {
      // No flush may still be running when the session's rows are removed.
      await session.tryFlushBuffer();
      await session.runTransaction(transaction =>
        removeUnsavedSession(transaction, session.snapshot.state.sessionId),
      );
    });
  }

  /** For shutdown. The next launch recovers the session from what is already stored. */
  stopSensors(): void {
    this.session?.stopSensors();
  }

  private openSession(
    options: UnsavedSession & { isRecovered: boolean },
  ): ActiveSession {
    this.session = new ActiveSession(this.dependencies, {
      ...options,
      onChange: this.changes.emit,
      onGuidanceEvent: this.guidanceEvents.emit,
    });
    this.changes.emit();
    return this.session;
  }

  private async startWorkout(session: ActiveSession): Promise<void> {
    const { workoutService, diagnostics } = this.dependencies;
    session.startSensors();
    try {
      await workoutService.startWorkout(session.snapshot.route.name);
    } catch (error) {
      diagnostics.logEvent('Workout start failed', error);
      session.updateSnapshot({ hasWorkoutFailed: true });
    }
    await session.tryFlushBuffer();
  }

  private async closeSession<Result>(
    operation: (session: ActiveSession) => Promise<Result>,
  ): Promise<Result> {
    const session = this.requireSession('completed');
    if (this.isClosingSession) {
      throw new Error('The session is already being saved or discarded');
    }
    this.isClosingSession = true;
    session.stopSensors();
    try {
      const result = await operation(session);
      this.session = null;
      this.changes.emit();
      return result;
    } finally {
      this.isClosingSession = false;
    }
  }

  private requireSession(...statuses: RecordingStatus[]): ActiveSession {
    const { session } = this;
    if (
      !session ||
      !statuses.includes(session.snapshot.state.recording.status)
    ) {
      throw new Error(`No session has the status ${statuses.join(' or ')}`);
    }
    return session;
  }
}
