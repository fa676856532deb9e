import { RADIANS_PER_DEGREE } from './angles';
import type { LatLng } from './types';

export const EARTH_RADIUS_M = 6_371_000;

/** Great-circle distance by the haversine formula. */
export function computeDistanceM(from: LatLng, to: LatLng): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lngSine * lngSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Distance along `line` from its first vertex to each vertex. */
export function computeCumulativeDistancesM(line: readonly LatLng[]): number[] {
  let distanceM = 0;
  return line.map((position, index) => {
    if (index > 0) {
      distanceM += computeDistanceM(line[index - 1], position);
    }
    return distanceM;
  });
}

export function computeLineLengthM(line: readonly LatLng[]): number {
  return computeCumulativeDistancesM(line).at(-1) ?? 0;
}
