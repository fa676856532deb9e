import type { LatLng } from '../../src/domain/geometry/types';
import { createPosition } from './routes';

export function createGpx(content: string) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">
${content}
</gpx>`;
}

export function createGpxPoint(
  elementName: string,
  { lat, lng }: LatLng,
  children = '',
) {
  return `<${elementName} lat="${lat}" lon="${lng}">${children}</${elementName}>\n`;
}

/** A `trk` with one `trkseg` for each of `segments`. */
export function createGpxTrack(segments: LatLng[][], name = '') {
  const segmentTexts = segments.map(
    positions =>
      `<trkseg>${positions.map(position => createGpxPoint('trkpt', position)).join('')}</trkseg>`,
  );
  return `<trk><name>${name}</name>${segmentTexts.join('')}</trk>`;
}

/** Each offset is in meters: [east, north]. */
export function createLinePoints(...offsets: [number, number][]) {
  return offsets.map(([eastM, northM]) => ({
    ...createPosition(eastM, northM),
    elevationM: null,
  }));
}

/** Heads east in steps of 100 m. Every second point is `amplitudeM` to the north. */
export function createZigzag(pointCount: number, amplitudeM: number) {
  return Array.from({ length: pointCount }, (_, index) => ({
    ...createPosition(index * 100, (index % 2) * amplitudeM),
    elevationM: null,
  }));
}
