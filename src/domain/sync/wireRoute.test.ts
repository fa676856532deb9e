import {
  createCheckpoint,
  createMarker,
  createRoute,
} from '../../../test/factories/routes';
import { encodeRoute, wireRouteSchema } from './wireRoute';

const route = createRoute({
  points: [
    createCheckpoint({ lat: 46.123456789012, elevationM: -3.25 }),
    createMarker({ lng: 0.01, label: 'Water' }),
  ],
});

it('decodes an encoded route without rounding', () => {
  expect(wireRouteSchema.parse(encodeRoute(route))).toEqual(route);
});

it.each([
  ['a shorter column', { label: [null] }],
  ['a longer column', { label: [null, null, null] }],
  ['an absent column', { elevationM: undefined }],
  ['a latitude of more than 90°', { lat: [0, 91] }],
])('rejects %s', (_, overrides) => {
  const points = { ...encodeRoute(route).points, ...overrides };

  expect(wireRouteSchema.safeParse({ ...route, points }).success).toBe(false);
});
