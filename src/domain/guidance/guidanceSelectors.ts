import { wrapAngleDeg } from '../geometry/angles';
import { computeDistanceM } from '../geometry/distance';
import { computeBearingDeg } from '../geometry/positions';
import type { LatLng } from '../geometry/types';
import type { PointRole } from '../routes/pointRoles';
import type { DraftPoint } from '../routes/types';
import { isOffRoute, type GuidanceState } from './guidanceState';
import type { Movement } from './movement';
import { findLocationIndex, getPathPosition } from './pathLocations';
import { findNearestProjection } from './pathProjection';
import type { GuidancePlan, PlannedPoint, TargetDirection } from './types';

export interface NextPoint {
  point: DraftPoint;
  role: PointRole;
  direction: TargetDirection;
}

export interface UpcomingPoint {
  point: DraftPoint;
  role: PointRole;
  /** Measured along the path. */
  distanceM: number;
}

export interface PathParts {
  travelled: LatLng[];
  remaining: LatLng[];
}

export function computeTargetDirection(
  { fix, courseDeg }: Movement,
  target: LatLng,
): TargetDirection {
  return {
    relativeBearingDeg: wrapAngleDeg(
      computeBearingDeg(fix, target) - (courseDeg ?? 0),
    ),
    distanceM: computeDistanceM(fix, target),
  };
}

export function selectPosition({ movement }: GuidanceState): LatLng | null {
  return movement?.fix ?? null;
}

export function selectCourseDeg({ movement }: GuidanceState): number | null {
  return movement?.courseDeg ?? null;
}

export function selectProgressDistanceM({ tracking }: GuidanceState): number {
  return tracking.progressDistanceM;
}

export function selectRemainingDistanceM(
  plan: GuidancePlan,
  state: GuidanceState,
): number {
  return plan.lengthM - selectProgressDistanceM(state);
}

/** The first path point that is neither reached nor behind the athlete. Undefined after the finish. */
function findNextPathPoint(
  { path }: GuidancePlan,
  { attempt, tracking }: GuidanceState,
): PlannedPoint | undefined {
  return path.at(
    findLocationIndex(
      path,
      tracking.progressDistanceM,
      attempt?.nextPointIndex,
    ),
  );
}

/** Null before the first fix and after the finish. */
export function selectNextPoint(
  plan: GuidancePlan,
  state: GuidanceState,
): NextPoint | null {
  const nextPoint = findNextPathPoint(plan, state);
  if (state.movement === null || nextPoint === undefined) {
    return null;
  }
  const { point, role } = nextPoint;
  const direction = computeTargetDirection(state.movement, point);
  return { point, role, direction };
}

/** The checkpoints, markers and finish that are still ahead, nearest first. */
export function selectUpcomingPoints(
  plan: GuidancePlan,
  state: GuidanceState,
): UpcomingPoint[] {
  const nextPoint = findNextPathPoint(plan, state);
  if (nextPoint === undefined) {
    return [];
  }
  const progressDistanceM = selectProgressDistanceM(state);
  return plan.listedPoints
    .slice(findLocationIndex(plan.listedPoints, progressDistanceM))
    .filter(
      ({ role, pathDistanceM }) =>
        role.type === 'marker' || pathDistanceM >= nextPoint.pathDistanceM,
    )
    .map(({ point, role, pathDistanceM }) => ({
      point,
      role,
      distanceM: pathDistanceM - progressDistanceM,
    }));
}

/** The path cut at the athlete's progress. Both parts contain the position of the cut. */
export function selectPathParts(
  { path }: GuidancePlan,
  state: GuidanceState,
): PathParts {
  const progressDistanceM = selectProgressDistanceM(state);
  const cutPosition = getPathPosition(path, progressDistanceM);
  const cutIndex = findLocationIndex(path, progressDistanceM);
  const line = path.map(({ point }) => point);
  return {
    travelled: [...line.slice(0, cutIndex), cutPosition],
    remaining: [cutPosition, ...line.slice(cutIndex)],
  };
}

/** The start until the path is joined, the path's nearest position while off route, else null. */
export function selectReturnPosition(
  { path }: GuidancePlan,
  state: GuidanceState,
): LatLng | null {
  if (state.attempt === null) {
    return path[0].point;
  }
  if (state.movement === null || !isOffRoute(state)) {
    return null;
  }
  const projection = findNearestProjection(path, state.movement.fix);
  return projection && getPathPosition(path, projection.pathDistanceM);
}
