import { createPosition } from '../../../test/factories/routes';
import { computeChevrons } from './chevrons';
import { computeViewport } from './mapViewport';

const ORIGIN = createPosition(0, 0);

function createViewport(zoom: number, lng = 0) {
  return computeViewport({ lat: 0, lng, zoom }, { width: 400, height: 400 });
}

it.each([
  { direction: 'north', end: createPosition(0, 200), expectedDeg: 0 },
  { direction: 'east', end: createPosition(200, 0), expectedDeg: 90 },
  {
    direction: 'south-west',
    end: createPosition(-200, -200),
    expectedDeg: -135,
  },
])('points a chevron $direction along its segment', ({ end, expectedDeg }) => {
  const [chevron] = computeChevrons([ORIGIN, end], createViewport(16));

  expect(chevron.rotationDeg).toBeCloseTo(expectedDeg);
});

it('points east across the antimeridian', () => {
  const line = [
    { lat: 0, lng: 179.999 },
    { lat: 0, lng: -179.999 },
  ];

  expect(computeChevrons(line, createViewport(16, -180))).toMatchObject([
    { rotationDeg: 90 },
  ]);
});

it('omits a chevron on a segment that is short on screen', () => {
  expect(
    computeChevrons([ORIGIN, createPosition(200, 0)], createViewport(10)),
  ).toEqual([]);
});

it('marks only the visible part of a 2,000 km segment', () => {
  const line = [createPosition(-1_000_000, 0), createPosition(1_000_000, 0)];

  const chevronCount = computeChevrons(line, createViewport(20)).length;

  expect(chevronCount).toBeGreaterThan(1);
  expect(chevronCount).toBeLessThan(10);
});

it('returns no chevrons for an empty line', () => {
  expect(computeChevrons([], createViewport(16))).toEqual([]);
});
