import { writeRouteGpx } from '../../src/domain/gpx/writeRouteGpx';
import { writeSessionGpx } from '../../src/domain/gpx/writeSessionGpx';
import type { TrackPoint } from '../../src/domain/sessions/types';
import {
  createCheckpoint,
  createMarker,
  createRoute,
  createWaypoint,
} from '../factories/routes';
import { createSession, createTrack } from '../factories/sessions';
import { parseGpxFeatures } from '../parseGpxFeatures';
import { describeCorpus } from './corpus';
import {
  readTrackWithGpsbabel,
  VALID_SCHEMA_REPORT,
  validateSchema,
} from './externalTools';

const ROUTE = createRoute({
  name: '⛰️ "Up" & <down> ]]>',
  tags: ['a & b'],
  loop: true,
  points: [
    createCheckpoint({ lat: 1e-7, label: 'Gate\u0007', elevationM: -0.01 }),
    createMarker({ emoji: '💧', label: 'Tea & <cake>', elevationM: 12 }),
    createWaypoint({ lng: 180 }),
  ],
});
const SESSION = createSession(ROUTE);

const POINTS_BY_CASE: Record<string, Partial<TrackPoint>[]> = {
  pauses: [0, 0, 1, 1].map(segmentIndex => ({ segmentIndex })),
  'null elevation': [{ elevationM: null }, { elevationM: -12.5 }],
  'null heart rate': [{ hr: null }, { hr: 1 }, { hr: 255 }],
  'no track points': [],
  'positions near 0°': [
    { lat: 1e-7, lng: -2e-7 },
    { lat: 0, lng: 0 },
  ],
  'positions near 180°': [
    { lng: 179.9999999 },
    { lng: -180 },
    { lng: -179.9999999 },
  ],
};

function writeTrack(points: Partial<TrackPoint>[]) {
  const track = createTrack(SESSION, points.length, index => points[index]);
  const text = [
    ...writeSessionGpx({ session: SESSION, track, route: ROUTE }),
  ].join('');
  return { track, text };
}

describeCorpus('export', () => {
  describe.each(Object.entries(POINTS_BY_CASE))(
    'of a session with %s',
    (_, points) => {
      it('passes the schema', () => {
        expect(validateSchema(writeTrack(points).text)).toBe(
          VALID_SCHEMA_REPORT,
        );
      });

      it('is read back by gpsbabel', () => {
        const { track, text } = writeTrack(points);

        expect(readTrackWithGpsbabel(text)).toEqual(
          track.map(({ lat, lng, elevationM, hr, t }) => ({
            lat,
            lng,
            elevationM,
            hr,
            t,
          })),
        );
      });
    },
  );

  it('of values outside the schema’s ranges passes the schema', () => {
    const { text } = writeTrack([
      { lng: 180, hr: 0 },
      { lng: 179.99999999, hr: 256 },
      { hr: 120.5 },
    ]);

    expect(validateSchema(text)).toBe(VALID_SCHEMA_REPORT);
  });

  it('of names with markup and emoji is read back unchanged', () => {
    expect(parseGpxFeatures(writeTrack([{}, {}]).text)).toMatchObject([
      { properties: { name: ROUTE.name } },
      { properties: { name: '💧 Tea & <cake>' } },
    ]);
  });

  it('of a planned route passes the schema', () => {
    expect(validateSchema(writeRouteGpx(ROUTE))).toBe(VALID_SCHEMA_REPORT);
  });
});
