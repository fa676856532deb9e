import {
  thinPositions,
  type MapViewport,
} from '../../domain/geometry/mapViewport';
import type { DraftPoint } from '../../domain/routes/types';

const WAYPOINT_CELL_SIZE = 20;
const VIEW_PIN_CELL_SIZE = 64;
/** Checkpoints and markers are view markers, and hundreds of those stutter on Android. */
const MAX_UNTHINNED_VIEW_PIN_COUNT = 40;

export function selectVisiblePoints(
  points: readonly DraftPoint[],
  viewport: MapViewport,
): Set<DraftPoint> {
  const waypoints = points.filter(point => point.kind === 'waypoint');
  const viewPins = points.filter(point => point.kind !== 'waypoint');
  return new Set([
    ...thinPositions(waypoints, viewport, WAYPOINT_CELL_SIZE),
    ...(viewPins.length > MAX_UNTHINNED_VIEW_PIN_COUNT
      ? thinPositions(viewPins, viewport, VIEW_PIN_CELL_SIZE)
      : viewPins),
  ]);
}
