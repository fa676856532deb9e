import { joinSegments } from '../routeConversion/joinSegments';
import type { PointContent, RouteSource } from '../routeConversion/types';
import { MAX_POINT_LABEL_LENGTH, MIN_ROUTE_POINT_COUNT } from '../routes/types';
import { truncateText } from '../text/unicodeText';
import { GpxError } from './GpxError';
import { parseRouteExtension } from './routeExtension';
import type { GpxDocument, GpxPoint } from './types';
import {
  DEFAULT_MARKER_EMOJI,
  findLeadingEmoji,
  findSymbolEmoji,
} from './waypointEmoji';

/** A split compares each marker with each leg of the line, so their number needs a limit. */
export const MAX_IMPORTED_MARKER_COUNT = 2000;

/** Takes the first that `document` has: a Waylark route, tracks, routes, waypoints. */
export function buildGpxRouteSource(document: GpxDocument): RouteSource {
  const exactSource = parseRouteExtension(document);
  if (exactSource !== null) {
    return exactSource;
  }
  const { name, waypoints } = document;
  if (waypoints.length > MAX_IMPORTED_MARKER_COUNT) {
    throw new GpxError(
      'tooManyMarkers',
      `the file has ${waypoints.length} wpt elements, over the limit of ${MAX_IMPORTED_MARKER_COUNT}`,
    );
  }
  const trackLines = joinSegments(document.trackSegments);
  const lines =
    trackLines.length > 0 ? trackLines : joinSegments(document.routes);
  if (lines.length > 0) {
    return { type: 'lines', name, lines, markers: waypoints.map(buildMarker) };
  }
  if (waypoints.length < MIN_ROUTE_POINT_COUNT) {
    throw new GpxError(
      'tooFewPoints',
      'the file has fewer than two points in a line',
    );
  }
  return { type: 'checkpoints', name, points: waypoints.map(buildCheckpoint) };
}

function buildCheckpoint({
  lat,
  lng,
  elevationM,
  name,
}: GpxPoint): PointContent {
  const label = buildLabel(name ?? '');
  return { kind: 'checkpoint', lat, lng, elevationM, emoji: null, label };
}

/** A name such as "💧 Water", as in an exported session, supplies both emoji and label. */
function buildMarker(waypoint: GpxPoint): PointContent {
  const { lat, lng, elevationM } = waypoint;
  const name = waypoint.name ?? '';
  const nameEmoji = findLeadingEmoji(name);
  const emoji =
    findSymbolEmoji(waypoint.sym) ??
    findSymbolEmoji(waypoint.type) ??
    nameEmoji ??
    DEFAULT_MARKER_EMOJI;
  const label = buildLabel(
    emoji === nameEmoji ? name.slice(emoji.length) : name,
  );
  return { kind: 'marker', lat, lng, elevationM, emoji, label };
}

function buildLabel(name: string): string | null {
  return truncateText(name.trim(), MAX_POINT_LABEL_LENGTH) || null;
}
