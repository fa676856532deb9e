import { computeDistanceM } from '../../src/domain/geometry/distance';
import type { LatLng } from '../../src/domain/geometry/types';

/** Where the phone is, and the watch between sessions: inside the sample basemap. */
export const HOME_POSITION: LatLng = { lat: 37.77115, lng: -122.4553 };

const BASE_ELEVATION_M = 65;
/** Buena Vista, Mount Sutro, Twin Peaks and Lone Mountain. */
const HILLS = [
  { lat: 37.768, lng: -122.4418, heightM: 108, radiusM: 260 },
  { lat: 37.7583, lng: -122.4572, heightM: 205, radiusM: 470 },
  { lat: 37.7525, lng: -122.4475, heightM: 214, radiusM: 550 },
  { lat: 37.7777, lng: -122.4535, heightM: 63, radiusM: 600 },
];

/** A smooth model of the hills on the sample basemap. */
export function computeElevationM(position: LatLng): number {
  return HILLS.reduce(
    (elevationM, hill) =>
      elevationM +
      hill.heightM *
        Math.exp(-((computeDistanceM(hill, position) / hill.radiusM) ** 2)),
    BASE_ELEVATION_M,
  );
}
