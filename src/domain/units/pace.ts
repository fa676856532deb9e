import { METERS_PER_UNIT, type DistanceUnit } from './distance';
import { formatDuration } from './duration';

/** Below this distance, GPS noise dominates pace and speed. */
const MIN_DISTANCE_M = 10;

export interface Movement {
  distanceM: number;
  durationS: number;
}

export function getPaceUnit(unit: DistanceUnit): 'km' | 'mi' {
  return unit === 'mi' ? 'mi' : 'km';
}

/** Time per kilometer or mile, or null when `movement` is too small to measure. */
export function formatPace(
  movement: Movement,
  unit: DistanceUnit,
): string | null {
  const paceS = computePaceS(movement, unit);
  return paceS === null ? null : formatDuration(paceS);
}

/** Kilometers or miles per hour, or null when `movement` is too small to measure. */
export function formatSpeed(
  movement: Movement,
  unit: DistanceUnit,
): string | null {
  const paceS = computePaceS(movement, unit);
  return paceS === null ? null : (3600 / paceS).toFixed(1);
}

function computePaceS(
  { distanceM, durationS }: Movement,
  unit: DistanceUnit,
): number | null {
  if (distanceM < MIN_DISTANCE_M || durationS <= 0) {
    return null;
  }
  return (durationS * METERS_PER_UNIT[getPaceUnit(unit)]) / distanceM;
}
