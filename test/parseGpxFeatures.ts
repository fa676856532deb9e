import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';

/** Parses GPX with an independent library. Tracks come first, then waypoints. */
export function parseGpxFeatures(text: string) {
  return gpx(new DOMParser().parseFromString(text, 'text/xml')).features;
}
