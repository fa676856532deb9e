import {
  createPosition,
  createSquareRoute,
} from '../../../test/factories/routes';
import { computeDistanceM } from '../geometry/distance';
import { buildTimeGapSamples } from './timeGaps';

const BEST_PROFILE = [0, 300, 600];

function findHalfwaySample(profile: number[]) {
  const samples = buildTimeGapSamples(
    createSquareRoute(),
    profile,
    BEST_PROFILE,
  );
  return samples[(samples.length - 1) / 2];
}

it('ends at the difference between the route times', () => {
  const samples = buildTimeGapSamples(
    createSquareRoute(),
    [0, 310, 627],
    BEST_PROFILE,
  );

  expect(samples.at(-1)?.x).toBeCloseTo(2000);
  expect(samples.at(-1)?.y).toBe(27);
});

it('is negative where the session was ahead of the best', () => {
  expect(findHalfwaySample([0, 280, 650]).y).toBe(-20);
});

it('compares profiles with different step counts', () => {
  expect(findHalfwaySample([0, 700]).y).toBe(50);
});

it('places a session at half the speed 500 m along when the best is at 1,000 m', () => {
  const { position } = findHalfwaySample([0, 600, 1200]);

  expect(computeDistanceM(position, createPosition(500, 0))).toBeCloseTo(0);
});
