import { computeDistanceM } from '../geometry/distance';
import {
  isTooShortToFinish,
  type Attempt,
  type AttemptUpdate,
} from './attempt';
import type { Movement } from './movement';
import { findLocationIndex } from './pathLocations';
import { addSplit, completeTiming } from './routeTiming';
import { REACH_RADIUS_M } from './thresholds';
import type { GuidanceEvent, GuidanceFix, GuidancePlan } from './types';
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
  const firstIndex = findLocationIndex(
    path,
    window.fromDistanceM,
    nextPointIndex,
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

function reachPoint(
  plan: GuidancePlan,
  previous: Attempt,
  pointIndex: number,
  fix: GuidanceFix,
): AttemptUpdate {
  const { movingTimeS } = fix;
  const { point } = plan.path[pointIndex];
  const attempt = {
    ...previous,
    nextPointIndex: pointIndex + 1,
    reachedPointCount: Math.max(previous.reachedPointCount, pointIndex + 1),
  };
  if (pointIndex === plan.path.length - 1) {
    const timing = completeTiming(plan, attempt.timing, fix);
    return {
      attempt: { ...attempt, finishTimeS: movingTimeS, timing },
      events: [{ type: 'finish' }],
    };
  }
  if (point.kind !== 'checkpoint') {
    return { attempt, events: [] };
  }
  const timing =
    pointIndex === 0
      ? attempt.timing
      : addSplit(attempt.timing, plan.path[pointIndex], movingTimeS);
  return {
    attempt: {
      ...attempt,
      lastCheckpoint: { pointIndex, movingTimeS },
      timing,
    },
    events: [{ type: 'checkpoint', point }],
  };
}

export function reachPoints(
  plan: GuidancePlan,
  previous: Attempt,
  progressDistanceM: number,
  movement: Movement,
): AttemptUpdate {
  const { fix } = movement;
  const reachedIndexes = findReachedPointIndexes(
    plan,
    previous.nextPointIndex,
    progressDistanceM,
    movement,
  ).filter(
    index =>
      index < plan.path.length - 1 || !isTooShortToFinish(plan, previous, fix),
  );
  const events: GuidanceEvent[] = [];
  let attempt = previous;
  for (const pointIndex of reachedIndexes) {
    const update = reachPoint(plan, attempt, pointIndex, fix);
    attempt = update.attempt;
    events.push(...update.events);
  }
  return { attempt, events };
}
