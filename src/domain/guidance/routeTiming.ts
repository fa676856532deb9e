import {
  MAX_PROGRESS_PROFILE_LENGTH,
  type CheckpointSplit,
  type ProgressProfile,
} from '../sessions/types';
import {
  MAX_PROGRESS_JUMP_M,
  REACH_RADIUS_M,
  START_ZONE_LENGTH_M,
} from './thresholds';
import type { GuidanceFix, GuidancePlan, PlannedPoint } from './types';

const PROFILE_STEP_M = 25;

/** An athlete who advances more slowly than this near the start has not left it yet. */
const MIN_DEPARTURE_SPEED_MPS = 0.5;

export interface RouteTiming {
  /** The lowest progress of the attempt. */
  lowestDistanceM: number;
  /** Where and when the athlete left the start. The route clock counts from here. */
  departure: ProgressSample;
  /** The highest progress that was reached without skipping part of the path. */
  furthest: ProgressSample;
  hasSkipped: boolean;
  /** Filled as far as `furthest`. */
  progressProfile: ProgressProfile;
  checkpointSplits: CheckpointSplit[];
  /** Path distance of the latest split. */
  splitDistanceM: number | null;
}

export interface ProgressSample {
  progressDistanceM: number;
  movingTimeS: number;
  recordedDistanceM: number;
}

export function createProgressSample(
  progressDistanceM: number,
  { movingTimeS, recordedDistanceM }: GuidanceFix,
): ProgressSample {
  return { progressDistanceM, movingTimeS, recordedDistanceM };
}

export function startTiming(sample: ProgressSample): RouteTiming {
  return {
    lowestDistanceM: sample.progressDistanceM,
    departure: sample,
    furthest: sample,
    hasSkipped: false,
    progressProfile: [0],
    checkpointSplits: [],
    splitDistanceM: null,
  };
}

/** True while the attempt has covered the path from its start without skipping a part. */
export function isTimedFromStart(timing: RouteTiming): boolean {
  return timing.lowestDistanceM < START_ZONE_LENGTH_M && !timing.hasSkipped;
}

function isPathSkipped(from: ProgressSample, to: ProgressSample): boolean {
  const jumpDistanceM = to.progressDistanceM - from.progressDistanceM;
  const recordedDistanceM = to.recordedDistanceM - from.recordedDistanceM;
  return jumpDistanceM > recordedDistanceM + MAX_PROGRESS_JUMP_M;
}

/** Clamps `progressDistanceM` to what the athlete can have without skipping or repeating a part. */
export function computePlausibleProgressM(
  { furthest }: RouteTiming,
  progressDistanceM: number,
  fix: GuidanceFix,
): number {
  const aheadM = progressDistanceM - furthest.progressDistanceM;
  const recordedM = fix.recordedDistanceM - furthest.recordedDistanceM;
  return furthest.progressDistanceM + Math.max(0, Math.min(aheadM, recordedM));
}

function isWaitingAtStart(
  { lowestDistanceM, departure, splitDistanceM }: RouteTiming,
  { progressDistanceM, movingTimeS }: ProgressSample,
): boolean {
  return (
    progressDistanceM <= lowestDistanceM + REACH_RADIUS_M &&
    (splitDistanceM ?? 0) < START_ZONE_LENGTH_M &&
    progressDistanceM - departure.progressDistanceM <
      MIN_DEPARTURE_SPEED_MPS * (movingTimeS - departure.movingTimeS)
  );
}

function computeProfileStepCount({ lengthM }: GuidancePlan): number {
  return Math.min(
    Math.ceil(lengthM / PROFILE_STEP_M),
    MAX_PROGRESS_PROFILE_LENGTH - 1,
  );
}

/** The number of profile values at or before `progressDistanceM`. */
function computeProfileLength(
  plan: GuidancePlan,
  progressDistanceM: number,
): number {
  const fraction = progressDistanceM / plan.lengthM;
  return Math.floor(fraction * computeProfileStepCount(plan)) + 1;
}

/** Appends the steps between `furthest` and `sample`, interpolated to a tenth of a second. */
function extendProfile(
  plan: GuidancePlan,
  { progressProfile, departure, furthest }: RouteTiming,
  sample: ProgressSample,
): ProgressProfile {
  const profileLength = computeProfileLength(plan, sample.progressDistanceM);
  if (profileLength === progressProfile.length) {
    return progressProfile;
  }
  const stepM = plan.lengthM / computeProfileStepCount(plan);
  const advanceM = sample.progressDistanceM - furthest.progressDistanceM;
  const secondsPerMeter =
    advanceM > 0 ? (sample.movingTimeS - furthest.movingTimeS) / advanceM : 0;
  const furthestTimeS = furthest.movingTimeS - departure.movingTimeS;
  const profile = [...progressProfile];
  for (let index = profile.length; index < profileLength; index += 1) {
    const aheadM = Math.max(0, index * stepM - furthest.progressDistanceM);
    const timeS = furthestTimeS + aheadM * secondsPerMeter;
    profile.push(Math.round(timeS * 10) / 10);
  }
  return profile;
}

export function advanceTiming(
  plan: GuidancePlan,
  timing: RouteTiming,
  sample: ProgressSample,
): RouteTiming {
  const { progressDistanceM } = sample;
  const lowestDistanceM = Math.min(timing.lowestDistanceM, progressDistanceM);
  if (isWaitingAtStart(timing, sample)) {
    const { checkpointSplits, splitDistanceM } = timing;
    return {
      ...startTiming(sample),
      lowestDistanceM,
      // A checkpoint beside the start is reached before the clock starts.
      checkpointSplits: checkpointSplits.map(split => ({
        ...split,
        durationS: 0,
      })),
      splitDistanceM,
    };
  }
  // A skip is undone by going back to where it began.
  const aheadM = progressDistanceM - timing.furthest.progressDistanceM;
  const hasSkipped = timing.hasSkipped
    ? aheadM > MAX_PROGRESS_JUMP_M
    : isPathSkipped(timing.furthest, sample);
  if (hasSkipped || aheadM <= 0) {
    return { ...timing, lowestDistanceM, hasSkipped };
  }
  return {
    ...timing,
    hasSkipped,
    furthest: sample,
    progressProfile: extendProfile(plan, timing, sample),
  };
}

/** The end can be reached from anywhere in the matching window, which is not a skip. */
export function completeTiming(
  plan: GuidancePlan,
  timing: RouteTiming,
  fix: GuidanceFix,
): RouteTiming {
  const { path, lengthM } = plan;
  const endSample = createProgressSample(lengthM, fix);
  return {
    ...addSplit(timing, path[path.length - 1], fix.movingTimeS),
    progressProfile: extendProfile(plan, timing, endSample),
  };
}

/** Whole seconds on the route clock. */
export function computeRouteTimeS(
  { departure }: RouteTiming,
  movingTimeS: number,
): number {
  return Math.round(movingTimeS - departure.movingTimeS);
}

/** Each split is the route clock minus the earlier splits, so that they add up to the route time. */
export function addSplit(
  timing: RouteTiming,
  { point, pathDistanceM }: PlannedPoint,
  movingTimeS: number,
): RouteTiming {
  const { checkpointSplits, splitDistanceM, lowestDistanceM } = timing;
  const originDistanceM =
    lowestDistanceM < START_ZONE_LENGTH_M ? 0 : lowestDistanceM;
  const earlierDurationS = checkpointSplits.reduce(
    (sumS, split) => sumS + split.durationS,
    0,
  );
  const routeTimeS = computeRouteTimeS(timing, movingTimeS);
  const split: CheckpointSplit = {
    pointId: point.id,
    distanceM: Math.max(0, pathDistanceM - (splitDistanceM ?? originDistanceM)),
    durationS: Math.max(0, routeTimeS - earlierDurationS),
  };
  return {
    ...timing,
    checkpointSplits: [...checkpointSplits, split],
    splitDistanceM: pathDistanceM,
  };
}
