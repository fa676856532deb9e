import { RADIANS_PER_DEGREE, wrapAngleDeg } from './angles';
import { EARTH_RADIUS_M } from './distance';
import type { LatLng, PlanarOffset } from './types';

export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Initial great-circle bearing, clockwise from north, in [0, 360). */
export function computeBearingDeg(from: LatLng, to: LatLng): number {
  const fromLatRad = from.lat * RADIANS_PER_DEGREE;
  const toLatRad = to.lat * RADIANS_PER_DEGREE;
  const lngDeltaRad = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(lngDeltaRad) * Math.cos(toLatRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(lngDeltaRad);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Equirectangular projection around `origin`. Valid across the antimeridian. */
export function computePlanarOffset(
  origin: LatLng,
  position: LatLng,
): PlanarOffset {
  return {
    eastM:
      wrapAngleDeg(position.lng - origin.lng) *
      getMetersPerLngDegree(origin.lat),
    northM: (position.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

/** The inverse of `computePlanarOffset`. */
export function applyPlanarOffset(
  origin: LatLng,
  { eastM, northM }: PlanarOffset,
): LatLng {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng: wrapAngleDeg(origin.lng + eastM / getMetersPerLngDegree(origin.lat)),
  };
}

/** `fraction` 0 is `from` and 1 is `to`. Takes the shorter way around the globe. */
export function interpolatePosition(
  from: LatLng,
  to: LatLng,
  fraction: number,
): LatLng {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: wrapAngleDeg(from.lng + wrapAngleDeg(to.lng - from.lng) * fraction),
  };
}

export function getMetersPerLngDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}
