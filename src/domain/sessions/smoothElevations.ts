import type { ElevatedPosition } from '../geometry/types';
import type { TrackPoint } from './types';

const WINDOW_RADIUS_MS = 10_000;

/** Replaces each elevation of `segment` with the mean of those within `WINDOW_RADIUS_MS` of it. */
export function smoothElevations(
  segment: readonly TrackPoint[],
): ElevatedPosition[] {
  const timesMs = segment.map(point => Date.parse(point.t));
  let startIndex = 0;
  let endIndex = 0;
  let sumM = 0;
  let valueCount = 0;

  function updateWindow({ elevationM }: TrackPoint, sign: 1 | -1): void {
    if (elevationM !== null) {
      sumM += sign * elevationM;
      valueCount += sign;
    }
  }

  return segment.map(({ lat, lng, elevationM }, index) => {
    while (
      endIndex < segment.length &&
      timesMs[endIndex] <= timesMs[index] + WINDOW_RADIUS_MS
    ) {
      updateWindow(segment[endIndex], 1);
      endIndex += 1;
    }
    while (timesMs[startIndex] < timesMs[index] - WINDOW_RADIUS_MS) {
      updateWindow(segment[startIndex], -1);
      startIndex += 1;
    }
    return {
      lat,
      lng,
      elevationM: elevationM === null ? null : sumM / valueCount,
    };
  });
}
