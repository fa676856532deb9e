import {
  createCheckpoint,
  createMarker,
  createRoute,
  createWaypoint,
} from '../../../test/factories/routes';
import { findRouteViolation } from './validateRoute';

const createWaypoints = (length: number) =>
  Array.from({ length }, () => createWaypoint());

it.each([
  [
    'one path point and a marker',
    { points: [createWaypoint(), createMarker()] },
  ],
  ['500 points', { points: createWaypoints(500) }],
  ['a name of 60 emoji', { name: '🏔'.repeat(60) }],
])('accepts %s', (_, overrides) => {
  expect(findRouteViolation(createRoute(overrides))).toBeNull();
});

it.each([
  ['tooFewPoints', { points: [createCheckpoint()] }],
  ['tooManyPoints', { points: createWaypoints(501) }],
  ['missingPathPoint', { points: [createMarker(), createMarker()] }],
  [
    'missingMarkerEmoji',
    { points: [createCheckpoint(), createMarker({ emoji: null })] },
  ],
  ['missingName', { name: '  ' }],
  ['nameTooLong', { name: 'a'.repeat(61) }],
])('reports %s', (expectedViolation, overrides) => {
  expect(findRouteViolation(createRoute(overrides))).toBe(expectedViolation);
});
