import type { TrackPoint } from './types';

/** Groups consecutive points by `segmentIndex`. No group is empty. */
export function splitTrackSegments(
  track: readonly TrackPoint[],
): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  let startIndex = 0;
  for (let index = 1; index <= track.length; index += 1) {
    if (track.at(index)?.segmentIndex !== track[startIndex].segmentIndex) {
      segments.push(track.slice(startIndex, index));
      startIndex = index;
    }
  }
  return segments;
}
