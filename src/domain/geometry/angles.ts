export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Wraps `angleDeg` into [-180, 180). A value in that range is returned unchanged. */
export function wrapAngleDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
}
