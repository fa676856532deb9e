import { computeCumulativeDistancesM } from '../geometry/distance';
import type { ElevatedPosition } from '../geometry/types';
import { computeAscentM } from './ascent';
import {
  downsampleSeries,
  findValueRange,
  hasDrawableLine,
  type ChartSample,
  type ValueRange,
} from './chartSamples';

export interface ElevationProfile {
  /** Elevation over distance, both in meters. */
  samples: ChartSample[];
  distanceM: number;
  ascentM: number;
  rangeM: ValueRange;
}

/**
 * No distance or ascent counts between two of `lines`.
 * Returns null when no stretch of them has an elevation at both ends.
 */
export function buildElevationProfile(
  lines: readonly ElevatedPosition[][],
): ElevationProfile | null {
  const samples: ChartSample[] = [];
  let distanceM = 0;
  let ascentM = 0;

  for (const line of lines) {
    if (samples.length > 0) {
      samples.push({ x: distanceM, y: null, position: line[0] });
    }
    const distancesM = computeCumulativeDistancesM(line);
    line.forEach((position, index) => {
      const x = distanceM + distancesM[index];
      samples.push({ x, y: position.elevationM, position });
    });
    distanceM += distancesM.at(-1) ?? 0;
    ascentM += computeAscentM(line.map(position => position.elevationM));
  }

  const rangeM = findValueRange(samples);
  return rangeM !== null && hasDrawableLine(samples)
    ? { samples: downsampleSeries(samples), distanceM, ascentM, rangeM }
    : null;
}
