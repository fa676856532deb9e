import simplify from 'simplify-js';
import { computePlanarOffset } from '../geometry/positions';
import type { LatLng } from '../geometry/types';

/** On a regular zigzag, Douglas-Peucker takes quadratic time and recurses once for each point. */
const MAX_BATCH_POINT_COUNT = 2000;

/** `x` and `y` are in meters. `index` is that of the point in its batch. */
interface Vertex {
  x: number;
  y: number;
  index: number;
}

/** Removes points that are within `toleranceM` of the remaining line, but keeps each turnaround. */
export function simplifyPath<Point extends LatLng>(
  line: readonly Point[],
  toleranceM: number,
): Point[] {
  const keptPoints = [line[0]];
  for (
    let startIndex = 0;
    startIndex < line.length - 1;
    startIndex += MAX_BATCH_POINT_COUNT - 1
  ) {
    const batch = line.slice(startIndex, startIndex + MAX_BATCH_POINT_COUNT);
    const vertices = batch.map((point, index) => {
      const { eastM, northM } = computePlanarOffset(batch[0], point);
      return { x: eastM, y: northM, index };
    });
    for (const { index } of simplifySpan(vertices, toleranceM)) {
      keptPoints.push(batch[index]);
    }
  }
  return keptPoints;
}

/**
 * Returns the kept vertices after the first. Douglas-Peucker alone reduces hill repeats to one
 * climb, since every repeat lies on the same line, so each leg is divided where it reverses.
 */
function simplifySpan(span: Vertex[], toleranceM: number): Vertex[] {
  // simplify-js returns a subset of the objects that it was given.
  const corners = simplify(span, toleranceM, true) as Vertex[];
  const indexOffset = span[0].index;

  return corners.slice(1).flatMap((legEnd, legIndex) => {
    const leg = span.slice(
      corners[legIndex].index - indexOffset,
      legEnd.index - indexOffset + 1,
    );
    const turnaroundIndex = findTurnaroundIndex(leg, toleranceM);
    if (turnaroundIndex === null) {
      return [legEnd];
    }
    return [
      ...simplifySpan(leg.slice(0, turnaroundIndex + 1), toleranceM),
      ...simplifySpan(leg.slice(turnaroundIndex), toleranceM),
    ];
  });
}

/** The first vertex after which `leg` moves back toward its start by more than `toleranceM`. */
function findTurnaroundIndex(leg: Vertex[], toleranceM: number): number | null {
  const start = leg[0];
  let farthestIndex = 0;
  let farthestDistanceM = 0;
  for (let index = 1; index < leg.length; index += 1) {
    const distanceM = Math.hypot(
      leg[index].x - start.x,
      leg[index].y - start.y,
    );
    if (distanceM > farthestDistanceM) {
      farthestIndex = index;
      farthestDistanceM = distanceM;
    } else if (farthestDistanceM - distanceM > toleranceM) {
      return farthestIndex;
    }
  }
  return null;
}
