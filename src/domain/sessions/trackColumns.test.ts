import { createRoute } from '../../../test/factories/routes';
import { createSession, createTrack } from '../../../test/factories/sessions';
import { decodeTrack, decodeTrackPositions, encodeTrack } from './trackColumns';
import { trackColumnsSchema } from './trackColumnsSchema';

const session = createSession(createRoute());

it('decodes an encoded track with null values and several segments unchanged', () => {
  const track = createTrack(session, 4, index => ({
    hr: [null, 150, null, 148][index],
    elevationM: [-3.5, null, 12.1, 12][index],
    segmentIndex: [0, 0, 2, 3][index],
  }));

  expect(decodeTrack(encodeTrack(track), session.id)).toEqual(track);
});

it('decodes only the position and the segment of each point', () => {
  const positions = [
    { lat: 46.5, lng: -7.25, segmentIndex: 0 },
    { lat: 46.75, lng: 7.5, segmentIndex: 2 },
  ];
  const track = createTrack(session, 2, index => positions[index]);

  expect(decodeTrackPositions(encodeTrack(track))).toEqual(positions);
});

it('codes a value against the previous non-null value', () => {
  const track = createTrack(session, 3, index => ({
    hr: [150, null, 148][index],
  }));

  expect(encodeTrack(track).hr).toEqual([150, null, -2]);
});

it('rounds accuracy to whole meters', () => {
  const track = createTrack(session, 2, index => ({
    accuracyM: [4.4, 4.5][index],
  }));

  const decodedTrack = decodeTrack(encodeTrack(track), session.id);

  expect(decodedTrack.map(point => point.accuracyM)).toEqual([4, 5]);
});

it.each([
  ['columns of different lengths', { hr: [150] }],
  ['a column that is not an array', { latE7: null }],
  ['a latitude that sums to more than 90°', { latE7: [89e7, 2e7] }],
])('rejects %s', (_, overrides) => {
  const columns = { ...encodeTrack(createTrack(session, 2)), ...overrides };

  expect(trackColumnsSchema.safeParse(columns).success).toBe(false);
});
