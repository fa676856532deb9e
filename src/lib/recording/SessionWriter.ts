import type { Database } from '../../database/Database';
import { appendTrackPoints } from '../../database/trackRepository';
import {
  appendHeartRateReadings,
  insertUnsavedSession,
  writeSessionState,
} from '../../database/watch/unsavedSessionRepository';
import type { HeartRateReading } from '../../domain/recording/heartRate';
import type {
  SessionState,
  SessionStep,
} from '../../domain/recording/reduceSessionState';
import type { WatchRoute } from '../../domain/recording/watchRoute';
import type { TrackPoint } from '../../domain/sessions/types';

/** With one fix a second, a kill loses less than 5 s. */
const WRITE_INTERVAL_MS = 4000;
/** Bounds the work of one retry, however long the storage has been full. */
const MAX_BATCH_LENGTH = 200;

/** Buffers a session's output and stores it. Whatever a failed write held stays in the buffer. */
export class SessionWriter {
  private readonly pendingPoints: TrackPoint[] = [];
  private readonly pendingReadings: HeartRateReading[] = [];
  private storedState: SessionState | null = null;
  private lastAttemptTimeMs = -Infinity;
  private activeFlush: Promise<void> | null = null;

  /** `unstoredRoute` is null for a session that is already in the database. */
  constructor(
    private readonly database: Database,
    private state: SessionState,
    private unstoredRoute: WatchRoute | null,
  ) {}

  bufferStep({ state, trackPoints, acceptedReading }: SessionStep): void {
    this.state = state;
    this.pendingPoints.push(...trackPoints);
    if (acceptedReading !== null) {
      this.pendingReadings.push(acceptedReading);
    }
  }

  isFlushDue(): boolean {
    const { currentTimeMs } = this.state.recording.timer;
    return (
      this.activeFlush === null &&
      currentTimeMs - this.lastAttemptTimeMs >= WRITE_INTERVAL_MS
    );
  }

  /** Resolves once everything that was buffered before the call is stored. */
  async flushBuffer(): Promise<void> {
    while (this.activeFlush !== null) {
      await this.activeFlush;
    }
    this.activeFlush = this.writeBuffer().finally(() => {
      this.activeFlush = null;
    });
    await this.activeFlush;
  }

  private async writeBuffer(): Promise<void> {
    if (this.state === this.storedState) {
      return;
    }
    const batchCount = Math.ceil(
      Math.max(1, this.pendingPoints.length, this.pendingReadings.length) /
        MAX_BATCH_LENGTH,
    );
    for (let batchIndex = 0; batchIndex < batchCount; batchIndex += 1) {
      await this.writeBatch();
    }
  }

  private async writeBatch(): Promise<void> {
    const { state, storedState, unstoredRoute } = this;
    const points = this.pendingPoints.slice(0, MAX_BATCH_LENGTH);
    const readings = this.pendingReadings.slice(0, MAX_BATCH_LENGTH);
    this.lastAttemptTimeMs = state.recording.timer.currentTimeMs;

    await this.database.runTransaction(async transaction => {
      if (unstoredRoute !== null) {
        await insertUnsavedSession(transaction, state.sessionId, unstoredRoute);
      }
      await appendTrackPoints(transaction, state.sessionId, points);
      await appendHeartRateReadings(transaction, state.sessionId, readings);
      await writeSessionState(transaction, state, storedState);
    });

    this.unstoredRoute = null;
    this.storedState = state;
    this.pendingPoints.splice(0, points.length);
    this.pendingReadings.splice(0, readings.length);
  }
}
