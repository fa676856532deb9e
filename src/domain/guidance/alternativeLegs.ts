import { computeDistanceM } from '../geometry/distance';
import { computeCourseAlignment, type Movement } from './movement';
import { getPathPosition } from './pathLocations';
import {
  projectOnPath,
  projectOnWholePath,
  type PathProjection,
} from './pathProjection';
import { ON_ROUTE_DISTANCE_M } from './thresholds';
import type { GuidancePlan } from './types';

/**
 * Two legs are one trail when they are this close, or else when they stay side by side for longer
 * than switchbacks do, like the legs of an out-and-back that is drawn by hand.
 */
const MAX_COINCIDING_GAP_M = 10;
const MAX_SWITCHBACK_LEG_LENGTH_M = 400;

/** The gap between two legs is measured at these distances along the stretch. */
const SAMPLE_OFFSETS_M = [0, 35, 70];

/** The athlete has cut across to another leg when that leg is this much nearer. */
const NEARER_LEG_MARGIN_M = 5;

function isOppositeLeg(
  { path, lengthM }: GuidancePlan,
  pathDistanceM: number,
  legDistanceM: number,
): boolean {
  const clampToPath = (distanceM: number): number =>
    Math.max(0, Math.min(distanceM, lengthM));

  function isRetracedAt(offsetM: number, radiusM: number): boolean {
    const position = getPathPosition(
      path,
      clampToPath(pathDistanceM + offsetM),
    );
    // Two recordings of one trail differ in length, so the offset on the other leg is a range.
    const toleranceM = Math.abs(offsetM) / 2;
    const matches = projectOnPath(path, position, {
      fromDistanceM: clampToPath(legDistanceM - offsetM - toleranceM),
      toDistanceM: clampToPath(legDistanceM - offsetM + toleranceM),
      maxCrossTrackDistanceM: radiusM,
    });
    return matches.length > 0;
  }

  // The far sample lies a whole switchback leg from the turn between the two legs.
  const turnDistanceM = Math.abs(legDistanceM - pathDistanceM) / 2;
  const remainingM = Math.max(0, MAX_SWITCHBACK_LEG_LENGTH_M - turnDistanceM);
  const farOffsetM = legDistanceM > pathDistanceM ? -remainingM : remainingM;
  const maxGapM = isRetracedAt(farOffsetM, ON_ROUTE_DISTANCE_M)
    ? ON_ROUTE_DISTANCE_M
    : MAX_COINCIDING_GAP_M;
  return SAMPLE_OFFSETS_M.every(offsetM => isRetracedAt(offsetM, maxGapM));
}

/** Projects `pathDistanceM` on each leg that uses the stretch after it in the other direction. */
function findOppositeLegs(
  plan: GuidancePlan,
  pathDistanceM: number,
): PathProjection[] {
  const position = getPathPosition(plan.path, pathDistanceM);
  return projectOnWholePath(plan.path, position, ON_ROUTE_DISTANCE_M).filter(
    leg => isOppositeLeg(plan, pathDistanceM, leg.pathDistanceM),
  );
}

/** Projects the fix on each leg that fits the course and is nearer than `pathDistanceM`. */
function findNearerLegs(
  { path }: GuidancePlan,
  pathDistanceM: number,
  movement: Movement,
): PathProjection[] {
  const { fix } = movement;
  const distanceM = computeDistanceM(fix, getPathPosition(path, pathDistanceM));
  return projectOnWholePath(path, fix, distanceM - NEARER_LEG_MARGIN_M).filter(
    leg => computeCourseAlignment(movement, leg) > 0,
  );
}

/** The legs that an athlete who moves backward at `pathDistanceM` may be following forward. */
export function findAlternativeLegs(
  plan: GuidancePlan,
  pathDistanceM: number,
  movement: Movement,
): PathProjection[] {
  return [
    ...findOppositeLegs(plan, pathDistanceM),
    ...findNearerLegs(plan, pathDistanceM, movement),
  ];
}
