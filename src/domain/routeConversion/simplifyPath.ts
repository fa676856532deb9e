import simplify from 'simplify-js';
import { computePlanarOffset } from '../geometry/positions';
import type { LatLng } from '../geometry/types';
import type { Steps } from '../steps/steps';

/** On a regular zigzag, Douglas-Peucker takes quadratic time and recurses once for each point. */
const MAX_BATCH_POINT_COUNT = 1000;
/** Above the elevation noise of a recording. */
const MIN_PROMINENCE_M = 15;

type PathPoint = LatLng & { elevationM?: number | null };

/** `x` and `y` are in meters. `index` is that of the point in its batch. */
interface Vertex {
  x: number;
  y: number;
  elevationM: number | null;
  index: number;
}

/**
 * Removes points within `toleranceM` of the remaining line, except turnarounds, summits, dips and
 * `requiredPoints`.
 */
export function* simplifyPath<Point extends PathPoint>(
  line: readonly Point[],
  toleranceM: number,
  requiredPoints: ReadonlySet<Point> = new Set(),
): Steps<Point[]> {
  const keptPoints = [line[0]];
  for (
    let startIndex = 0;
    startIndex < line.length - 1;
    startIndex += MAX_BATCH_POINT_COUNT - 1
  ) {
    const batch = line.slice(startIndex, startIndex + MAX_BATCH_POINT_COUNT);
    const origin = batch[Math.floor(batch.length / 2)];
    const vertices = batch.map((point, index) => {
      const { eastM, northM } = computePlanarOffset(origin, point);
      return {
        x: eastM,
        y: northM,
        elevationM: point.elevationM ?? null,
        index,
      };
    });
    const keptVertices = splitSpan(vertices, ({ index }) =>
      requiredPoints.has(batch[index]),
    ).flatMap(span => simplifySpan(span, toleranceM));
    keptPoints.push(...keptVertices.map(({ index }) => batch[index]));
    yield;
  }
  return keptPoints;
}

/** A boundary is the last vertex of one span and the first of the next. */
function splitSpan(
  vertices: Vertex[],
  isBoundary: (vertex: Vertex) => boolean,
): Vertex[][] {
  const spans: Vertex[][] = [];
  let startIndex = 0;
  for (let endIndex = 1; endIndex < vertices.length; endIndex += 1) {
    if (endIndex === vertices.length - 1 || isBoundary(vertices[endIndex])) {
      spans.push(vertices.slice(startIndex, endIndex + 1));
      startIndex = endIndex;
    }
  }
  return spans;
}

/**
 * Returns the kept vertices after the first. Douglas-Peucker alone reduces hill repeats to one
 * climb, since every repeat lies on the same line, so each leg is divided where it reverses.
 */
function simplifySpan(span: Vertex[], toleranceM: number): Vertex[] {
  if (span.length === 2) {
    return [span[1]];
  }
  // simplify-js returns a subset of the objects that it was given.
  const corners = simplify(span, toleranceM, true) as Vertex[];
  const indexOffset = span[0].index;

  return corners.slice(1).flatMap((legEnd, legIndex) => {
    const leg = span.slice(
      corners[legIndex].index - indexOffset,
      legEnd.index - indexOffset + 1,
    );
    const divisionIndex =
      findTurnaroundIndex(leg, toleranceM) ?? findElevationExtremeIndex(leg);
    if (divisionIndex === null) {
      return [legEnd];
    }
    return [
      ...simplifySpan(leg.slice(0, divisionIndex + 1), toleranceM),
      ...simplifySpan(leg.slice(divisionIndex), toleranceM),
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

/** The vertex that is farthest above or below both ends of `leg`, if by over `MIN_PROMINENCE_M`. */
function findElevationExtremeIndex(leg: Vertex[]): number | null {
  const startM = leg[0].elevationM;
  const endM = leg[leg.length - 1].elevationM;
  if (startM === null || endM === null) {
    return null;
  }
  const middleM = (startM + endM) / 2;
  let extremeIndex: number | null = null;
  let extremeOffsetM = Math.abs(endM - middleM) + MIN_PROMINENCE_M;
  for (let index = 1; index < leg.length - 1; index += 1) {
    const offsetM = Math.abs((leg[index].elevationM ?? middleM) - middleM);
    if (offsetM > extremeOffsetM) {
      extremeIndex = index;
      extremeOffsetM = offsetM;
    }
  }
  return extremeIndex;
}
