import { RADIANS_PER_DEGREE, wrapAngleDeg } from './angles';
import { clamp } from './clamp';
import type { LatLng } from './types';

const WORLD_SIZE_AT_ZOOM_0 = 256;
/** Web Mercator is square when it ends at this latitude. */
const MAX_LAT = 85.051129;

/** Screen points from the north-west corner of the world map. */
export interface MapPoint {
  x: number;
  y: number;
}

function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function projectToMap({ lat, lng }: LatLng, zoom: number): MapPoint {
  const clampedLat = clamp(lat, -MAX_LAT, MAX_LAT);
  const northing = Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE));
  const worldSize = getWorldSize(zoom);
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - northing / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectFromMap({ x, y }: MapPoint, zoom: number): LatLng {
  const worldSize = getWorldSize(zoom);
  const northing = (0.5 - y / worldSize) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE,
    lng: wrapAngleDeg((x / worldSize - 0.5) * 360),
  };
}

/** Shifts `position` by whole turns to within 180° of `referenceLng`. */
export function unwrapPosition(position: LatLng, referenceLng: number): LatLng {
  const turnCount = Math.round((referenceLng - position.lng) / 360);
  return { lat: position.lat, lng: position.lng + 360 * turnCount };
}

/** Makes `line` continuous across the antimeridian: 179, -179 becomes 179, 181. */
export function unwrapLine(
  line: readonly LatLng[],
  referenceLng: number,
): LatLng[] {
  let previousLng = referenceLng;
  return line.map(position => {
    const unwrappedPosition = unwrapPosition(position, previousLng);
    previousLng = unwrappedPosition.lng;
    return unwrappedPosition;
  });
}
