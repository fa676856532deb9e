import { createPosition } from '../../../test/factories/routes';
import { buildElevationProfile } from './elevationProfile';

/** Points 500 m apart, heading east from `startEastM`. */
function createLine(elevationsM: (number | null)[], startEastM = 0) {
  return elevationsM.map((elevationM, index) => ({
    ...createPosition(startEastM + index * 500, 0),
    elevationM,
  }));
}

it('measures the ascent and range of sparse points exactly', () => {
  const profile = buildElevationProfile([createLine([100, 400, 250, 450])]);

  expect(profile).toMatchObject({
    ascentM: 500,
    rangeM: { min: 100, max: 450 },
  });
});

it('counts no distance or ascent between two lines', () => {
  const profile = buildElevationProfile([
    createLine([0, 10]),
    createLine([900, 920], 5000),
  ]);

  expect(profile?.distanceM).toBeCloseTo(1000);
  expect(profile?.ascentM).toBe(30);
});

it('breaks the chart between two lines', () => {
  const profile = buildElevationProfile([
    createLine([0, 10]),
    createLine([900, 920], 5000),
  ]);

  expect(profile?.samples.map(({ y }) => y)).toEqual([0, 10, null, 900, 920]);
});

it('returns null without elevations', () => {
  expect(buildElevationProfile([createLine([null, null])])).toBeNull();
});

it('returns null when no two consecutive points have an elevation', () => {
  expect(buildElevationProfile([createLine([30, null, 30])])).toBeNull();
});

it('returns null for a line without length', () => {
  const [point] = createLine([30]);

  expect(buildElevationProfile([[point, point]])).toBeNull();
});
