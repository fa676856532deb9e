import { wrapAngleDeg } from '../geometry/angles';
import { computeBearingDeg } from '../geometry/positions';
import type { LatLng } from '../geometry/types';
import { hasLength } from './pathLocations';
import type { PlannedPoint, Turn, TurnStrength } from './types';

const MAX_STRAIGHT_ANGLE_DEG = 30;
const MAX_SLIGHT_ANGLE_DEG = 60;
const MAX_NORMAL_ANGLE_DEG = 120;
const MAX_SHARP_ANGLE_DEG = 160;
const TURN_GROUP_LENGTH_M = 50;

/** Positive to the right. Both bearings are taken at `corner`, since they drift along a long leg. */
function computeHeadingChangeDeg(
  previous: LatLng,
  corner: LatLng,
  next: LatLng,
): number {
  const incomingBearingDeg = computeBearingDeg(corner, previous) + 180;
  return wrapAngleDeg(computeBearingDeg(corner, next) - incomingBearingDeg);
}

function classifyTurnStrength(angleDeg: number): TurnStrength {
  if (angleDeg <= MAX_SLIGHT_ANGLE_DEG) {
    return 'slight';
  }
  if (angleDeg <= MAX_NORMAL_ANGLE_DEG) {
    return 'normal';
  }
  return angleDeg <= MAX_SHARP_ANGLE_DEG ? 'sharp' : 'uTurn';
}

export function findTurns(path: readonly PlannedPoint[]): Turn[] {
  const corners = path.filter(
    (corner, index) => index === 0 || hasLength(path[index - 1], corner),
  );
  const turns: Turn[] = [];
  let groupIndex = -1;
  let groupEndDistanceM = -Infinity;
  for (let index = 1; index < corners.length - 1; index += 1) {
    const { point, pathDistanceM } = corners[index];
    const headingChangeDeg = computeHeadingChangeDeg(
      corners[index - 1].point,
      point,
      corners[index + 1].point,
    );
    const angleDeg = Math.abs(headingChangeDeg);
    if (angleDeg <= MAX_STRAIGHT_ANGLE_DEG) {
      continue;
    }
    if (pathDistanceM > groupEndDistanceM) {
      groupIndex += 1;
      groupEndDistanceM = pathDistanceM + TURN_GROUP_LENGTH_M;
    }
    turns.push({
      pathDistanceM,
      position: point,
      side: headingChangeDeg < 0 ? 'left' : 'right',
      strength: classifyTurnStrength(angleDeg),
      groupIndex,
    });
  }
  return turns;
}
