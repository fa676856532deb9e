import simplify from 'simplify-js';
import { RADIANS_PER_DEGREE } from './angles';
import { isInViewport, thinPositions, type MapViewport } from './mapViewport';
import {
  projectToMap,
  unprojectFromMap,
  unwrapLine,
  type MapPoint,
} from './mercator';
import type { LatLng } from './types';

// Lengths are in screen points.
/** Small enough that a chevron on the simplified line is still on the drawn line. */
const SIMPLIFY_TOLERANCE = 0.7;
const MIN_SEGMENT_LENGTH = 20;
const CHEVRON_SPACING = 90;
const THINNING_CELL_SIZE = 64;

export interface Chevron extends LatLng {
  /** Clockwise from north. */
  rotationDeg: number;
}

/** Direction marks on the straight parts of `line` that are inside `viewport`. */
export function computeChevrons(
  line: readonly LatLng[],
  viewport: MapViewport,
): Chevron[] {
  const vertices = simplify(
    unwrapLine(line, viewport.centerLng).map(position =>
      projectToMap(position, viewport.zoom),
    ),
    SIMPLIFY_TOLERANCE,
  );
  const chevrons = vertices
    .slice(1)
    .flatMap((to, index) =>
      computeSegmentChevrons(vertices[index], to, viewport),
    );
  return thinPositions(chevrons, viewport, THINNING_CELL_SIZE);
}

function computeSegmentChevrons(
  from: MapPoint,
  to: MapPoint,
  viewport: MapViewport,
): Chevron[] {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const midpoint = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
  const canIntersectViewport = isInViewport(midpoint, {
    ...viewport,
    halfSize: viewport.halfSize + length / 2,
  });
  if (length < MIN_SEGMENT_LENGTH || !canIntersectViewport) {
    return [];
  }
  // Bisection skips the off-screen parts of a segment that is many screens long.
  if (length > 2 * CHEVRON_SPACING) {
    return [
      ...computeSegmentChevrons(from, midpoint, viewport),
      ...computeSegmentChevrons(midpoint, to, viewport),
    ];
  }
  const rotationDeg =
    Math.atan2(to.x - from.x, from.y - to.y) / RADIANS_PER_DEGREE;
  return [{ ...unprojectFromMap(midpoint, viewport.zoom), rotationDeg }];
}
