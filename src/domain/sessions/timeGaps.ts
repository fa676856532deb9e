import type { ChartSample } from '../charts/chartSamples';
import { interpolateProfileTimeS } from '../guidance/bestTime';
import { planPath } from '../guidance/guidancePlan';
import { getPathPosition } from '../guidance/pathLocations';
import type { RouteGeometry } from '../routes/types';
import type { ProgressProfile } from './types';

const STEP_COUNT = 200;

/**
 * Seconds behind `bestProfile` (negative when ahead) over meters along the path. A sample's
 * position is where the session was at the time that the best passed the sample's distance.
 */
export function buildTimeGapSamples(
  route: RouteGeometry,
  profile: ProgressProfile,
  bestProfile: ProgressProfile,
): ChartSample[] {
  const path = planPath(route);
  const lengthM = path[path.length - 1].pathDistanceM;

  return Array.from({ length: STEP_COUNT + 1 }, (_, stepIndex) => {
    const fraction = stepIndex / STEP_COUNT;
    const bestTimeS = interpolateProfileTimeS(bestProfile, fraction);
    const reachedFraction = findReachedFraction(profile, bestTimeS);
    return {
      x: fraction * lengthM,
      y: interpolateProfileTimeS(profile, fraction) - bestTimeS,
      position: getPathPosition(path, reachedFraction * lengthM),
    };
  });
}

/** The inverse of `interpolateProfileTimeS`: the fraction of the path covered after `timeS`. */
function findReachedFraction(profile: ProgressProfile, timeS: number): number {
  const nextIndex = profile.findIndex(stepTimeS => stepTimeS > timeS);
  if (nextIndex === -1) {
    return 1;
  }
  if (nextIndex === 0) {
    return 0;
  }
  const previousTimeS = profile[nextIndex - 1];
  const stepFraction =
    (timeS - previousTimeS) / (profile[nextIndex] - previousTimeS);
  return (nextIndex - 1 + stepFraction) / (profile.length - 1);
}
