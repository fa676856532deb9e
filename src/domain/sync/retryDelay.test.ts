import { computeRetryDelayMs } from './retryDelay';

it('doubles the delay after each attempt', () => {
  expect([1, 2, 3].map(computeRetryDelayMs)).toEqual([15_000, 30_000, 60_000]);
});

it('limits the delay to 15 minutes', () => {
  expect(computeRetryDelayMs(5000)).toBe(900_000);
});
