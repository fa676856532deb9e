import type { LatLng } from './types';

const COORDINATE_PAIR =
  /^\s*([+-]?\d+(?:\.\d+)?)\s*[,\s]\s*([+-]?\d+(?:\.\d+)?)\s*$/;

/** Parses decimal degrees such as "37.77, -122.46". Returns null for any other text. */
export function parseCoordinates(text: string): LatLng | null {
  const match = COORDINATE_PAIR.exec(text);
  if (match === null) {
    return null;
  }
  const lat = Number(match[1]);
  const lng = Number(match[2]);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
