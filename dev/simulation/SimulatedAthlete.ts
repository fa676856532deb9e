import { RADIANS_PER_DEGREE } from '../../src/domain/geometry/angles';
import {
  applyPlanarOffset,
  computeBearingDeg,
} from '../../src/domain/geometry/positions';
import type { LatLng } from '../../src/domain/geometry/types';
import type { SessionSnapshot } from '../../src/domain/recording/sessionSnapshot';
import { getPathLine } from '../../src/domain/routes/routePath';
import { createGpsNoise } from '../../test/simulation/gpsNoise';
import { createLineSampler } from '../../test/simulation/routeSimulator';
import type { Devices } from '../services/createDevices';
import { computeElevationM, HOME_POSITION } from './terrain';

const GPS_NOISE_M = 1.5;
const GPS_ACCURACY_M = 5;
const DETOUR_DISTANCE_M = 90;
const LOOKAHEAD_DISTANCE_M = 20;
const HEART_RATE_INTERVAL_MS = 5000;
const STANDING_BPM = 98;
const HEART_RATE_LAG_S = 35;

export type Movement = 'follow' | 'leave' | 'reverse' | 'stand';
export type Signal = 'location' | 'elevation' | 'heartRate';

/** Moves along the route being recorded, and feeds the clock and the sensors. */
export class SimulatedAthlete {
  movement: Movement = 'follow';
  flatSpeedMps = 3.4;
  missingSignals = new Set<Signal>();
  /** The athlete stands still while the session has any other status. */
  movingStatus: 'recording' | 'paused' = 'recording';
  private sessionId: string | undefined;
  private line = createLineSampler([HOME_POSITION]);
  private progressM = 0;
  private detourM = 0;
  private bpm = STANDING_BPM;
  private position = HOME_POSITION;
  private readonly addNoise = createGpsNoise(GPS_NOISE_M, 1);

  constructor(private readonly watch: Devices['watch']) {}

  get completedFraction(): number {
    return this.line.lengthM === 0 ? 1 : this.progressM / this.line.lengthM;
  }

  /** Emits one GPS fix at the end of the step. */
  advanceStep(session: SessionSnapshot | null, durationS = 1): void {
    if (session?.state.sessionId !== this.sessionId) {
      this.joinSession(session);
    }
    const isMoving =
      session?.state.recording.status === this.movingStatus &&
      this.movement !== 'stand';
    const hasMoved =
      isMoving && this.advancePosition(this.computeSpeedMps() * durationS);
    const targetBpm = hasMoved ? this.computeEffortBpm() : STANDING_BPM;
    this.bpm += ((targetBpm - this.bpm) * durationS) / HEART_RATE_LAG_S;
    this.watch.clock.advanceTime(durationS * 1000);
    this.emitSamples(durationS);
  }

  /** After a reload, the athlete continues from the recovered session's progress. */
  private joinSession(session: SessionSnapshot | null): void {
    this.sessionId = session?.state.sessionId;
    this.line = createLineSampler(
      session ? getPathLine(session.route) : [HOME_POSITION],
    );
    this.progressM = session?.state.guidance.tracking.progressDistanceM ?? 0;
    this.detourM = 0;
    this.bpm = STANDING_BPM;
    this.position = this.computeTruePosition();
  }

  /** Returns false at the end of the line or of a detour. */
  private advancePosition(stepM: number): boolean {
    const { progressM, detourM } = this;
    if (this.movement === 'leave') {
      this.detourM = Math.min(DETOUR_DISTANCE_M, detourM + stepM);
    } else if (detourM > 0) {
      this.detourM = Math.max(0, detourM - stepM);
    } else if (this.movement === 'reverse') {
      this.progressM = Math.max(0, progressM - stepM);
    } else {
      this.progressM = Math.min(this.line.lengthM, progressM + stepM);
    }
    const hasMoved = this.progressM !== progressM || this.detourM !== detourM;
    if (hasMoved) {
      this.position = this.addNoise(this.computeTruePosition());
    }
    return hasMoved;
  }

  private emitSamples(durationS: number): void {
    const { clock, sensors, permissions } = this.watch;
    const monotonicMs = clock.getMonotonicMs();
    const missingNames = new Set([
      ...this.missingSignals,
      ...permissions.deniedNames,
    ]);
    if (!missingNames.has('location')) {
      sensors.location.emitSample({
        ...this.position,
        elevationM: missingNames.has('elevation')
          ? null
          : computeElevationM(this.position),
        accuracyM: GPS_ACCURACY_M,
        monotonicMs,
      });
    }
    const isHeartRateDue =
      monotonicMs % HEART_RATE_INTERVAL_MS < durationS * 1000;
    if (isHeartRateDue && !missingNames.has('heartRate')) {
      sensors.heartRate.emitSample({ bpm: Math.round(this.bpm), monotonicMs });
    }
  }

  /** A detour leaves the line at a right angle. */
  private computeTruePosition(): LatLng {
    const [from, to] = this.getLookaheadSegment();
    const bearingRad = (computeBearingDeg(from, to) + 90) * RADIANS_PER_DEGREE;
    return applyPlanarOffset(from, {
      eastM: this.detourM * Math.sin(bearingRad),
      northM: this.detourM * Math.cos(bearingRad),
    });
  }

  private computeSpeedMps(): number {
    const gradeFactor = Math.min(1.15, Math.exp(-2.5 * this.computeGrade()));
    return (
      this.flatSpeedMps *
      gradeFactor *
      (1 + 0.06 * this.computeEffortVariation())
    );
  }

  private computeEffortBpm(): number {
    const fatigueBpm = 12 * this.completedFraction;
    const climbBpm = 24 * Math.tanh(8 * this.computeGrade());
    return (
      STANDING_BPM +
      15 * this.flatSpeedMps +
      5 * this.computeEffortVariation() +
      climbBpm +
      fatigueBpm
    );
  }

  /** Slow and irregular, between -1 and 1. */
  private computeEffortVariation(): number {
    const timeS = this.watch.clock.getMonotonicMs() / 1000;
    return 0.7 * Math.sin(timeS / 53) + 0.3 * Math.sin(timeS / 11);
  }

  private computeGrade(): number {
    const [from, to] = this.getLookaheadSegment();
    return (
      (computeElevationM(to) - computeElevationM(from)) / LOOKAHEAD_DISTANCE_M
    );
  }

  private getLookaheadSegment(): LatLng[] {
    return [0, LOOKAHEAD_DISTANCE_M].map(offsetM =>
      this.line.getPosition(this.progressM + offsetM),
    );
  }
}
