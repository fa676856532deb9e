import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { computeDistanceM } from '../geometry/distance';
import { computeBearingDeg } from '../geometry/positions';
import type { LatLng } from '../geometry/types';
import type { PathProjection } from './pathProjection';
import type { GuidanceFix } from './types';

const COURSE_BASELINE_M = 8;
const MIN_RECENT_POSITION_SPACING_M = 2;
const MAX_RECENT_POSITION_COUNT = 12;

/** The latest fix and how the athlete got there. */
export interface Movement {
  fix: GuidanceFix;
  /** Distance and moving time since the previous fix. */
  stepDistanceM: number;
  stepDurationS: number;
  /** Null until the athlete has moved `COURSE_BASELINE_M`. Kept while standing still. */
  courseDeg: number | null;
  /** Newest first, back to the position that the course was taken from. */
  recentPositions: LatLng[];
}

export function advanceMovement(
  previous: Movement | null,
  fix: GuidanceFix,
): Movement {
  const position = { lat: fix.lat, lng: fix.lng };
  if (previous === null) {
    return {
      fix,
      stepDistanceM: 0,
      stepDurationS: 0,
      courseDeg: null,
      recentPositions: [position],
    };
  }

  let { courseDeg, recentPositions } = previous;
  const originIndex = recentPositions.findIndex(
    origin => computeDistanceM(origin, fix) >= COURSE_BASELINE_M,
  );
  if (originIndex >= 0) {
    courseDeg = computeBearingDeg(recentPositions[originIndex], fix);
    recentPositions = recentPositions.slice(0, originIndex + 1);
  }
  const spacingM = computeDistanceM(recentPositions[0], fix);
  if (spacingM >= MIN_RECENT_POSITION_SPACING_M) {
    recentPositions = [
      position,
      ...recentPositions.slice(0, MAX_RECENT_POSITION_COUNT - 1),
    ];
  }
  return {
    fix,
    stepDistanceM: computeDistanceM(previous.fix, fix),
    stepDurationS: fix.movingTimeS - previous.fix.movingTimeS,
    courseDeg,
    recentPositions,
  };
}

/** Cosine of the course error: 1 along the path, -1 against it. An unknown course gives 1. */
export function computeCourseAlignment(
  { courseDeg }: Movement,
  { segmentBearingDeg }: PathProjection,
): number {
  return courseDeg === null
    ? 1
    : Math.cos((courseDeg - segmentBearingDeg) * RADIANS_PER_DEGREE);
}
