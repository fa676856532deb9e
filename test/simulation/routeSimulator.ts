import { computeCumulativeDistancesM } from '../../src/domain/geometry/distance';
import { interpolatePosition } from '../../src/domain/geometry/positions';
import type { LatLng } from '../../src/domain/geometry/types';
import { createGpsNoise } from './gpsNoise';

/** Keeps rounding error in a line's length from adding one more fix. */
const STEP_COUNT_TOLERANCE = 0.05;

interface LineSampler {
  lengthM: number;
  /** `distanceM` is clamped to the line. */
  getPosition: (distanceM: number) => LatLng;
}

interface MovementOptions {
  speedMps: number;
  /** Standard deviation of the GPS error on each axis. */
  noiseM?: number;
  seed?: number;
}

export interface SimulatedFix extends LatLng {
  elapsedTimeS: number;
}

export function createLineSampler(line: readonly LatLng[]): LineSampler {
  const distancesM = computeCumulativeDistancesM(line);
  const lengthM = distancesM[line.length - 1];

  function getPosition(distanceM: number): LatLng {
    const clampedDistanceM = Math.min(distanceM, lengthM);
    const endIndex = distancesM.findIndex(endM => endM >= clampedDistanceM);
    if (endIndex === 0) {
      return { lat: line[0].lat, lng: line[0].lng };
    }
    const startM = distancesM[endIndex - 1];
    const fraction =
      (clampedDistanceM - startM) / (distancesM[endIndex] - startM);
    return interpolatePosition(line[endIndex - 1], line[endIndex], fraction);
  }

  return { lengthM, getPosition };
}

/** One fix a second at a constant speed, from the start of `line` to its end. */
export function simulateMovement(
  line: readonly LatLng[],
  { speedMps, noiseM = 0, seed = 1 }: MovementOptions,
): SimulatedFix[] {
  const { lengthM, getPosition } = createLineSampler(line);
  const addNoise = createGpsNoise(noiseM, seed);
  const stepCount = Math.ceil(lengthM / speedMps - STEP_COUNT_TOLERANCE);
  return Array.from({ length: stepCount + 1 }, (_, elapsedTimeS) => ({
    ...addNoise(getPosition(elapsedTimeS * speedMps)),
    elapsedTimeS,
  }));
}
