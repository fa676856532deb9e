import type { LatLng } from '../geometry/types';
import { simplifyPath } from '../routeConversion/simplifyPath';
import type { Steps } from '../steps/steps';

const MAX_VERTEX_COUNT = 2000;
/** A line keeps at least two vertices, so the vertex limit needs a line limit. */
const MAX_LINE_COUNT = 500;
/** More input than this makes simplification slower without a visible gain. */
const MAX_CANDIDATE_COUNT = 4 * MAX_VERTEX_COUNT;
const INITIAL_TOLERANCE_M = 1.5;
const TOLERANCE_GROWTH_FACTOR = 1.5;

/** One line for each segment, with at most `MAX_VERTEX_COUNT` vertices in total. */
export function* buildTrackLines(
  segments: readonly LatLng[][],
): Steps<LatLng[][]> {
  const stride = Math.ceil(countVertices(segments) / MAX_CANDIDATE_COUNT);
  const lines = selectDrawnSegments(segments).map(segment =>
    segment
      .filter(
        (_, index) => index % stride === 0 || index === segment.length - 1,
      )
      // With elevations, `simplifyPath` keeps every summit at any tolerance.
      .map(({ lat, lng }) => ({ lat, lng })),
  );
  let toleranceM = INITIAL_TOLERANCE_M;
  do {
    for (const [index, line] of lines.entries()) {
      lines[index] = yield* simplifyPath(line, toleranceM);
    }
    toleranceM *= TOLERANCE_GROWTH_FACTOR;
  } while (countVertices(lines) > MAX_VERTEX_COUNT);
  return lines;
}

function countVertices(lines: readonly LatLng[][]): number {
  return lines.reduce((vertexCount, line) => vertexCount + line.length, 0);
}

/** Beyond `MAX_LINE_COUNT`, the segments with the fewest points are omitted. */
function selectDrawnSegments(segments: readonly LatLng[][]): LatLng[][] {
  const largestSegments = new Set(
    [...segments]
      .sort((first, second) => second.length - first.length)
      .slice(0, MAX_LINE_COUNT),
  );
  return segments.filter(
    segment => segment.length > 1 && largestSegments.has(segment),
  );
}
