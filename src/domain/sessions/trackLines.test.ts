import { createPosition } from '../../../test/factories/routes';
import { runAllSteps } from '../../../test/runAllSteps';
import { computeLineLengthM } from '../geometry/distance';
import { buildTrackLines } from './trackLines';

/** Laps of a 400 m circle at 3 m/s. */
function createLaps(pointCount: number) {
  const radiusM = 400 / (2 * Math.PI);
  return Array.from({ length: pointCount }, (_, index) => {
    const angleRad = (index * 3) / radiusM;
    return createPosition(
      radiusM * Math.cos(angleRad),
      radiusM * Math.sin(angleRad),
    );
  });
}

it('keeps the corners and drops the points between them', () => {
  const [start, middle, corner, end] = [
    createPosition(0, 0),
    createPosition(50, 0),
    createPosition(100, 0),
    createPosition(100, 100),
  ];

  expect(runAllSteps(buildTrackLines([[start, middle, corner, end]]))).toEqual([
    [start, corner, end],
  ]);
});

it('draws no line between two segments', () => {
  const segments = [
    [createPosition(0, 0), createPosition(1000, 0)],
    [createPosition(4000, 0), createPosition(5000, 0)],
  ];

  expect(runAllSteps(buildTrackLines(segments))).toEqual(segments);
});

it('omits a segment of one point', () => {
  expect(runAllSteps(buildTrackLines([[createPosition(0, 0)]]))).toEqual([]);
});

it('reduces 36,000 points to at most 2,000 vertices', () => {
  expect(
    runAllSteps(buildTrackLines([createLaps(36_000)])).flat().length,
  ).toBeLessThanOrEqual(2000);
});

it('keeps every lap of a 108 km track', () => {
  const [line] = runAllSteps(buildTrackLines([createLaps(36_000)]));

  expect(computeLineLengthM(line)).toBeGreaterThan(0.9 * 108_000);
});

it('stays within 2,000 vertices with 1,500 segments', () => {
  const segments = Array.from({ length: 1500 }, () => createLaps(5));

  expect(
    runAllSteps(buildTrackLines(segments)).flat().length,
  ).toBeLessThanOrEqual(2000);
});
