import {
  createCheckpoint,
  createMarker,
  createRoute,
} from '../../../test/factories/routes';
import { createSession, createTrack } from '../../../test/factories/sessions';
import { parseGpxFeatures } from '../../../test/parseGpxFeatures';
import type { TrackPoint } from '../sessions/types';
import { writeSessionGpx } from './writeSessionGpx';

function writeTrack(points: Partial<TrackPoint>[], route = createRoute()) {
  const session = createSession(route);
  const track = createTrack(session, points.length, index => points[index]);
  return [...writeSessionGpx({ session, track, route })].join('');
}

function writeMarker(label: string) {
  const points = [createCheckpoint(), createMarker({ emoji: '💧', label })];
  return writeTrack([], createRoute({ points }));
}

it('writes position, elevation, UTC time and heart rate', () => {
  const text = writeTrack([
    { lat: 47.1234567, lng: -8.7654321, elevationM: 412.5, hr: 120 },
    { lat: -47.5, lng: 8.25, elevationM: -3, hr: 255 },
  ]);

  expect(parseGpxFeatures(text)[0]).toMatchObject({
    geometry: {
      coordinates: [
        [-8.7654321, 47.1234567, 412.5],
        [8.25, -47.5, -3],
      ],
    },
    properties: {
      coordinateProperties: {
        times: ['2027-01-09T07:00:00.000Z', '2027-01-09T07:00:01.000Z'],
        heart: [120, 255],
      },
    },
  });
});

it('declares version 1 of TrackPointExtension', () => {
  expect(writeTrack([])).toContain(
    'xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1"',
  );
});

it('writes one trkseg for each segment', () => {
  const text = writeTrack(
    [0, 0, 1, 1, 3, 3].map(segmentIndex => ({ segmentIndex })),
  );

  expect(text.match(/<trkseg>/g)).toHaveLength(3);
});

it('repeats the only point of a segment', () => {
  expect(writeTrack([{ lat: 5 }]).match(/<trkpt lat="5/g)).toHaveLength(2);
});

it('writes every point of a track that spans several chunks', () => {
  const text = writeTrack(Array.from({ length: 2001 }, () => ({})));

  expect(text.match(/<trkpt/g)).toHaveLength(2001);
});

it('omits a null elevation', () => {
  expect(writeTrack([{ elevationM: null }])).not.toContain('<ele');
});

it.each([null, 0, 256])('omits the heart rate %s', hr => {
  expect(writeTrack([{ hr }])).not.toContain('<extensions');
});

it('writes a coordinate near 0 without an exponent', () => {
  expect(writeTrack([{ lat: 1e-7 }])).toContain('lat="0.0000001"');
});

it.each([180, 179.99999999, -180])('writes the longitude %s as -180', lng => {
  expect(writeTrack([{ lng }])).toContain('lon="-180.0000000"');
});

it('keeps emoji and markup in the name of a marker', () => {
  const [marker] = parseGpxFeatures(writeMarker('Tea & <cake>'));

  expect(marker.properties?.name).toBe('💧 Tea & <cake>');
});

it('removes control characters and unpaired surrogates', () => {
  expect(writeMarker('a\u0000b\u001bc\ud83d')).toContain('<name>💧 abc</name>');
});
