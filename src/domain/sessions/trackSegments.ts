import type { TrackPosition } from './types';

/** Groups consecutive points by `segmentIndex`. No group is empty. */
export function splitTrackSegments<Point extends TrackPosition>(
  track: readonly Point[],
): Point[][] {
  const segments: Point[][] = [];
  let startIndex = 0;
  for (let index = 1; index <= track.length; index += 1) {
    if (track.at(index)?.segmentIndex !== track[startIndex].segmentIndex) {
      segments.push(track.slice(startIndex, index));
      startIndex = index;
    }
  }
  return segments;
}
