import { wrapAngleDeg } from '../geometry/angles';
import type { LatLng } from '../geometry/types';
import { GpxError } from './GpxError';
import type { XmlAttributes } from './types';

const MAX_HEART_RATE_BPM = 255;
/** Devices write values such as -32768 or 1e25 for an unknown elevation. */
const MAX_ABSOLUTE_ELEVATION_M = 9000;

/** Returns null for a point without coordinates, which recorders write while they have no fix. */
export function parsePosition({
  lat: latText = '',
  lon: lonText = '',
}: XmlAttributes): LatLng | null {
  if (latText === '' && lonText === '') {
    return null;
  }
  const lat = parseDecimal(latText);
  const lng = parseDecimal(lonText);
  // Web planners continue past 180° when a line crosses the antimeridian.
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 360) {
    return { lat, lng: wrapAngleDeg(lng) };
  }
  throw new GpxError(
    'invalidPosition',
    `lat "${latText}" and lon "${lonText}" are not a position in decimal degrees`,
  );
}

export function parseElevationM(text: string): number | null {
  const elevationM = parseDecimal(text);
  return Math.abs(elevationM) <= MAX_ABSOLUTE_ELEVATION_M ? elevationM : null;
}

export function parseHeartRate(text: string): number | null {
  return normalizeHeartRate(parseDecimal(text));
}

/** TrackPointExtension allows an integer from 1 to 255. Returns null outside that range. */
export function normalizeHeartRate(bpm: number): number | null {
  return bpm >= 1 && bpm <= MAX_HEART_RATE_BPM ? Math.round(bpm) : null;
}

/** Joins the lines of `text` without their indentation. Returns null for blank text. */
export function parseSingleLineText(text: string): string | null {
  const lines = text.split('\n').map(line => line.trim());
  return lines.filter(line => line !== '').join(' ') || null;
}

/** Unlike `Number`, returns NaN for blank text. */
function parseDecimal(text: string): number {
  return text.trim() === '' ? NaN : Number(text);
}
