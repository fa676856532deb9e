import fc from 'fast-check';
import { createWaypoint } from '../../../test/factories/routes';
import { applyPlanarOffset } from '../geometry/positions';
import type { LatLng } from '../geometry/types';
import { planPath } from './guidancePlan';
import { findNearestProjection, projectOnWholePath } from './pathProjection';

const ORIGIN = { lat: 60, lng: 10 };
const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 };

const positionArbitrary = fc
  .record({ eastM: fc.nat(1500), northM: fc.nat(1500) })
  .map(offset => applyPlanarOffset(ORIGIN, offset));

/** A random walk with short steps, of which a search skips many. */
const lineArbitrary = fc
  .array(
    fc.record({
      eastM: fc.integer({ min: -40, max: 60 }),
      northM: fc.integer({ min: -40, max: 60 }),
    }),
    { minLength: 100, maxLength: 150 },
  )
  .map(offsets =>
    offsets.reduce(
      (line, offset, index) => [
        ...line,
        applyPlanarOffset(line[index], offset),
      ],
      [ORIGIN],
    ),
  );

function createPath(line: LatLng[]) {
  return planPath({ points: line.map(createWaypoint), loop: false });
}

it('skips no segment that is within the radius', () => {
  fc.assert(
    fc.property(lineArbitrary, positionArbitrary, (line, position) => {
      const path = createPath(line);
      const allProjections = projectOnWholePath(path, position, Infinity);

      const projections = projectOnWholePath(path, position, 200);

      expect(projections).toEqual(
        allProjections.filter(
          projection => projection.crossTrackDistanceM <= 200,
        ),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('measures 10 m beside the far end of a 500 km leg', () => {
  const path = createPath([ORIGIN, { lat: 64.5, lng: 10 }]);
  const position = applyPlanarOffset(
    { lat: 64, lng: 10 },
    { eastM: 10, northM: 0 },
  );

  const projection = findNearestProjection(path, position);

  expect(projection?.crossTrackDistanceM).toBeCloseTo(10, 1);
});

it('finds the nearest point of a path that is 20 km away', () => {
  const path = createPath([ORIGIN, { lat: 60.1, lng: 10 }]);
  const position = applyPlanarOffset(ORIGIN, { eastM: 20_000, northM: 300 });

  const projection = findNearestProjection(path, position);

  expect(projection?.pathDistanceM).toBeCloseTo(300, 0);
});

it('finds no projection on a path of identical points', () => {
  const path = createPath([ORIGIN, ORIGIN]);

  const projection = findNearestProjection(path, ORIGIN);

  expect(projection).toBeNull();
});
