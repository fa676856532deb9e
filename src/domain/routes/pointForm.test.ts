import { createCheckpoint, createMarker } from '../../../test/factories/routes';
import { applyPointForm, createPointForm, type PointForm } from './pointForm';

const checkpoint = createCheckpoint({
  lat: 37.7712345,
  lng: -122.4612345,
  elevationM: 80,
});

function applyChanges(changes: Partial<PointForm>, point = checkpoint) {
  return applyPointForm(point, { ...createPointForm(point), ...changes });
}

it('keeps the exact position and the elevation when the coordinates are unedited', () => {
  expect(applyChanges({ label: 'Gate' })).toEqual({
    ...checkpoint,
    label: 'Gate',
  });
});

it('moves the point to typed coordinates and clears its elevation', () => {
  expect(applyChanges({ coordinateText: '10.5, -20' })).toMatchObject({
    lat: 10.5,
    lng: -20,
    elevationM: null,
  });
});

it.each(['', 'north', '91, 0'])('rejects the coordinates "%s"', text => {
  expect(applyChanges({ coordinateText: text })).toBeNull();
});

it('gives an emoji to a point that becomes a marker', () => {
  expect(applyChanges({ kind: 'marker' })).toMatchObject({ emoji: '💧' });
});

it('removes the emoji from a marker that becomes a waypoint', () => {
  expect(applyChanges({ kind: 'waypoint' }, createMarker())).toMatchObject({
    emoji: null,
  });
});

it('stores a blank label as null', () => {
  expect(applyChanges({ label: '  ' })).toMatchObject({ label: null });
});
