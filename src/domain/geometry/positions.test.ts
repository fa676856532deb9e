import {
  computeBearingDeg,
  computePlanarOffset,
  interpolatePosition,
} from './positions';

it.each([
  ['north', { lat: 1, lng: 0 }, 0],
  ['east', { lat: 0, lng: 1 }, 90],
  ['south', { lat: -1, lng: 0 }, 180],
  ['west', { lat: 0, lng: -1 }, 270],
])('computes the bearing due %s', (_, target, expectedDeg) => {
  expect(computeBearingDeg({ lat: 0, lng: 0 }, target)).toBeCloseTo(
    expectedDeg,
  );
});

it('halves the length of a longitude degree at 60° N', () => {
  const { eastM } = computePlanarOffset(
    { lat: 60, lng: 0 },
    { lat: 60, lng: 0.01 },
  );

  expect(eastM).toBeCloseTo(555.97, 1);
});

it('interpolates across the antimeridian', () => {
  const position = interpolatePosition(
    { lat: 0, lng: 179 },
    { lat: 4, lng: -179 },
    0.75,
  );

  expect(position).toEqual({ lat: 3, lng: -179.5 });
});
