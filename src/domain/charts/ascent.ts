/** Noise of ±3 m spans 6 m however slowly it drifts, so a change of direction must clearly exceed that. */
const MIN_ELEVATION_CHANGE_M = 8;

/** Sums each climb from its lowest to its highest elevation. Null values are skipped. */
export function computeAscentM(
  elevationsM: readonly (number | null)[],
): number {
  let ascentM = 0;
  let isClimbing = false;
  // The highest elevation of the current climb, or the lowest since the previous climb.
  let extremeM = Infinity;

  for (const elevationM of elevationsM) {
    if (elevationM === null) {
      continue;
    }
    const changeM = elevationM - extremeM;
    if (Math.abs(changeM) > MIN_ELEVATION_CHANGE_M) {
      isClimbing = changeM > 0;
    }
    if (isClimbing && changeM > 0) {
      ascentM += changeM;
      extremeM = elevationM;
    } else if (!isClimbing && changeM < 0) {
      extremeM = elevationM;
    }
  }
  return ascentM;
}
