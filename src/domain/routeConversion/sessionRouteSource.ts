import { isMarker } from '../routes/routePath';
import { splitTrackSegments } from '../sessions/trackSegments';
import type { RecordedSession } from '../sessions/types';
import { joinSegments } from './joinSegments';
import type { LinesSource } from './types';

/** The recorded track with the markers of the route that it followed. Null when it has no line. */
export function buildSessionRouteSource({
  track,
  route,
}: RecordedSession): LinesSource | null {
  const lines = joinSegments(
    splitTrackSegments(track).map(points => ({ name: null, points })),
  );
  const markers = route.points.filter(isMarker);
  return lines.length > 0
    ? { type: 'lines', name: null, lines, markers }
    : null;
}
