import { clamp } from './clamp';
import { projectToMap, unprojectFromMap, unwrapLine } from './mercator';
import type { LatLng, MapRegion, MapSize } from './types';

export const WORLD_REGION: MapRegion = { lat: 20, lng: 0, zoom: 2 };
/** A single point or a very short route is shown with a few streets around it. */
const MAX_FIT_ZOOM = 17;

/** The closest region that shows all of `positions` in an area of `size`. */
export function computeFitRegion(
  positions: readonly LatLng[],
  size: MapSize,
): MapRegion {
  if (positions.length === 0) {
    return WORLD_REGION;
  }
  const { northWest, southEast } = computeBounds(positions);
  const topLeft = projectToMap(northWest, 0);
  const bottomRight = projectToMap(southEast, 0);
  const scale = Math.min(
    Math.max(size.width, 1) / (bottomRight.x - topLeft.x),
    Math.max(size.height, 1) / (bottomRight.y - topLeft.y),
  );
  const center = {
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
  };
  return {
    ...unprojectFromMap(center, 0),
    zoom: clamp(Math.log2(scale), 0, MAX_FIT_ZOOM),
  };
}

function computeBounds(positions: readonly LatLng[]): {
  northWest: LatLng;
  southEast: LatLng;
} {
  const northWest = { lat: -Infinity, lng: Infinity };
  const southEast = { lat: Infinity, lng: -Infinity };
  for (const { lat, lng } of unwrapLine(positions, 0)) {
    northWest.lat = Math.max(northWest.lat, lat);
    northWest.lng = Math.min(northWest.lng, lng);
    southEast.lat = Math.min(southEast.lat, lat);
    southEast.lng = Math.max(southEast.lng, lng);
  }
  return { northWest, southEast };
}
