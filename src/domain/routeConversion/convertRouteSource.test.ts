import fc from 'fast-check';
import { createLinePoints, createZigzag } from '../../../test/factories/gpx';
import { createSequentialId } from '../../../test/factories/ids';
import { createMarker, createPosition } from '../../../test/factories/routes';
import { runAllSteps } from '../../../test/runAllSteps';
import { computeRouteDistanceM, getPathLine } from '../routes/routePath';
import type { RouteGeometry } from '../routes/types';
import type { ElevatedPosition } from '../geometry/types';
import { convertRouteSource } from './convertRouteSource';
import { joinSegments } from './joinSegments';
import { buildRouteDrafts } from './routeNames';
import type { PointContent } from './types';

function convertLine(points: ElevatedPosition[], markers: PointContent[] = []) {
  const lines = joinSegments([{ name: null, points }]);
  return runAllSteps(
    convertRouteSource(
      { type: 'lines', name: null, lines, markers },
      createSequentialId,
    ),
  );
}

function createMarkers(markerCount: number, spacingM: number) {
  return Array.from({ length: markerCount }, (_, index) =>
    createMarker(createPosition(index * spacingM, -20)),
  );
}

function selectMarkers({ points }: RouteGeometry) {
  return points.filter(point => point.kind === 'marker');
}

it('makes checkpoints of the ends and waypoints of the rest', () => {
  const [route] = convertLine(createZigzag(4, 50)).routes;

  expect(route.points.map(point => point.kind)).toEqual([
    'checkpoint',
    'waypoint',
    'waypoint',
    'checkpoint',
  ]);
});

it('keeps elevations', () => {
  const line = createZigzag(2, 0).map(point => ({ ...point, elevationM: 412 }));

  expect(convertLine(line).routes[0].points).toMatchObject(line);
});

describe('loops', () => {
  it.each([
    [24, true],
    [26, false],
  ])('with ends %d m apart, loop is %s', (gapM, expectedLoop) => {
    const line = createLinePoints([0, 0], [500, 0], [500, 500], [0, gapM]);

    expect(convertLine(line).routes[0].loop).toBe(expectedLoop);
  });

  it('does not repeat the start of a closed line', () => {
    const line = createLinePoints([0, 0], [500, 0], [500, 500], [0, 0]);

    expect(convertLine(line).routes[0].points).toMatchObject(line.slice(0, 3));
  });

  it('keeps two points of a line without length', () => {
    const line = createLinePoints([0, 0], [0, 0], [0, 0]);

    expect(convertLine(line).routes[0].points).toHaveLength(2);
  });
});

describe('tolerance', () => {
  /** The closest shortcut spans three legs and deviates by two thirds of this: 7.3 m. */
  const AMPLITUDE_M = 11;

  it('removes nothing from 500 points that are all needed at 3 m', () => {
    expect(
      convertLine(createZigzag(500, AMPLITUDE_M)).simplification,
    ).toBeNull();
  });

  it('is raised only as far as 500 points require', () => {
    expect(convertLine(createZigzag(501, AMPLITUDE_M)).simplification).toEqual({
      sourcePointCount: 501,
      toleranceM: 8,
    });
  });

  it('is raised to make room for markers', () => {
    const { simplification } = convertLine(
      createZigzag(499, AMPLITUDE_M),
      createMarkers(2, 100),
    );

    expect(simplification?.toleranceM).toBe(8);
  });
});

describe('a line that needs over 500 points at 15 m', () => {
  const LINE = createZigzag(700, 40);

  it('is split into routes that continue each other', () => {
    const [first, second] = convertLine(LINE).routes.map(getPathLine);

    expect([...first, ...second.slice(1)]).toMatchObject(LINE);
  });

  it('gives a marker to the route that passes nearest to it', () => {
    const markers = [
      createMarker({ ...createPosition(60_000, 5000), label: 'Late' }),
      createMarker({ ...createPosition(1000, 0), label: 'Early' }),
    ];

    const { routes } = convertLine(LINE, markers);

    expect(routes.map(selectMarkers)).toMatchObject([
      [{ label: 'Early' }],
      [{ label: 'Late' }],
    ]);
  });

  it('numbers the routes within the name limit', () => {
    const drafts = buildRouteDrafts(convertLine(LINE), 'a'.repeat(60));

    expect(drafts.map(draft => draft.name)).toEqual([
      `${'a'.repeat(54)} (1/2)`,
      `${'a'.repeat(54)} (2/2)`,
    ]);
  });
});

describe('any number of points and markers', () => {
  const sizes = fc.sample(
    fc.record({
      pointCount: fc.integer({ min: 2, max: 1100 }),
      markerCount: fc.nat(1100),
      spacingM: fc.nat(200),
    }),
    { seed: 7, numRuns: 25 },
  );
  const conversions = sizes.map(({ pointCount, markerCount, spacingM }) =>
    convertLine(
      createZigzag(pointCount, 40),
      createMarkers(markerCount, spacingM),
    ),
  );

  it('gives no route over 500 points', () => {
    const pointCounts = conversions.flatMap(({ routes }) =>
      routes.map(route => route.points.length),
    );

    expect(Math.max(...pointCounts)).toBeLessThanOrEqual(500);
  });

  it('keeps every marker', () => {
    const markerCounts = conversions.map(
      ({ routes }) => routes.flatMap(selectMarkers).length,
    );

    expect(markerCounts).toEqual(sizes.map(size => size.markerCount));
  });

  it('keeps the whole length', () => {
    const errorsM = conversions.map(({ routes, sourceLengthM }) =>
      Math.abs(
        routes.reduce(
          (restM, route) => restM - computeRouteDistanceM(route),
          sourceLengthM,
        ),
      ),
    );

    expect(Math.max(...errorsM)).toBeLessThan(0.01);
  });

  it('gives every point its own id', () => {
    const ids = conversions
      .flatMap(({ routes }) => routes.flatMap(route => route.points))
      .map(point => point.id);

    expect(new Set(ids).size).toBe(ids.length);
  });
});
