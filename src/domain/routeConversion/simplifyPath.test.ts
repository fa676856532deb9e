import { createLinePoints, createZigzag } from '../../../test/factories/gpx';
import { runAllSteps } from '../../../test/runAllSteps';
import { computeLineLengthM } from '../geometry/distance';
import { simplifyPath } from './simplifyPath';

it('removes a point within the tolerance', () => {
  const line = createLinePoints([0, 0], [100, 2.9], [200, 0]);

  expect(runAllSteps(simplifyPath(line, 3))).toEqual([line[0], line[2]]);
});

it('keeps a point beyond the tolerance', () => {
  const line = createLinePoints([0, 0], [100, 3.1], [200, 0]);

  expect(runAllSteps(simplifyPath(line, 3))).toEqual(line);
});

it('keeps a required point within the tolerance', () => {
  const line = createLinePoints([0, 0], [100, 0], [200, 0], [300, 0]);

  const points = runAllSteps(simplifyPath(line, 3, new Set([line[2]])));

  expect(points).toEqual([line[0], line[2], line[3]]);
});

it('keeps every turnaround of repeats on one straight line', () => {
  const line = createLinePoints(
    [0, 0],
    [400, 0],
    [200, 0],
    [400, 0],
    [200, 0],
    [1000, 0],
  );

  expect(runAllSteps(simplifyPath(line, 3))).toEqual(line);
});

it.each([
  ['summit', [100, 120, 180, 130, 110]],
  ['dip', [100, 90, 40, 70, 110]],
])('keeps the %s of a straight line', (_, elevationsM) => {
  const line = createZigzag(5, 0).map((point, index) => ({
    ...point,
    elevationM: elevationsM[index],
  }));

  expect(runAllSteps(simplifyPath(line, 3))).toEqual([
    line[0],
    line[2],
    line[4],
  ]);
});

it('keeps the length of 25 laps of a 400 m circle', () => {
  const radiusM = 400 / (2 * Math.PI);
  const line = Array.from(
    { length: 2501 },
    (_, index) => (index / 50) * Math.PI,
  ).flatMap(angleRad =>
    createLinePoints([
      radiusM * Math.cos(angleRad),
      radiusM * Math.sin(angleRad),
    ]),
  );

  expect(
    computeLineLengthM(runAllSteps(simplifyPath(line, 3))),
  ).toBeGreaterThan(9800);
});

it('treats a line across the antimeridian as straight', () => {
  const line = [179.998, 179.999, -179.999, -179.998].map(lng => ({
    lat: 10,
    elevationM: null,
    lng,
  }));

  expect(runAllSteps(simplifyPath(line, 3))).toEqual([line[0], line[3]]);
});

it('handles a zigzag of 20,000 points without overflowing the stack', () => {
  expect(runAllSteps(simplifyPath(createZigzag(20_000, 50), 3))).toHaveLength(
    20_000,
  );
});
