import { computeDistanceM } from '../geometry/distance';
import type { Movement } from './movement';
import { findLocationIndex } from './pathLocations';
import { REACH_RADIUS_M } from './thresholds';
import type { GuidancePlan } from './types';
import { getMatchingWindow } from './windowMatch';

/** Progress this close to the end reaches it, also from outside `REACH_RADIUS_M`. */
const END_TOLERANCE_M = 10;

/** Returns the indexes in `plan.path`, from `nextPointIndex` on, that the fix reaches. */
export function findReachedPointIndexes(
  { path, lengthM }: GuidancePlan,
  nextPointIndex: number,
  progressDistanceM: number,
  movement: Movement,
): number[] {
  const window = getMatchingWindow(progressDistanceM, movement);
  const firstIndex = Math.max(
    nextPointIndex,
    findLocationIndex(path, window.fromDistanceM),
  );
  const isAtEnd = progressDistanceM >= lengthM - END_TOLERANCE_M;
  const reachedIndexes: number[] = [];
  for (let index = firstIndex; index < path.length; index += 1) {
    const { point, pathDistanceM } = path[index];
    const isNear =
      pathDistanceM <= window.toDistanceM &&
      computeDistanceM(movement.fix, point) <= REACH_RADIUS_M;
    if (isNear || (isAtEnd && index === path.length - 1)) {
      reachedIndexes.push(index);
    } else if (pathDistanceM > progressDistanceM && !isAtEnd) {
      // A point that is still ahead is not skipped for a later one on an adjacent leg.
      break;
    }
  }
  return reachedIndexes;
}
