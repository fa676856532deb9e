import { formatTimeGap } from './timeGap';

it.each([
  [27, '+0:27'],
  [-65, '−1:05'],
  [3600, '+1:00:00'],
  [0, '0:00'],
  [-0.4, '0:00'],
])('formats %d seconds as %s', (gapS, expectedText) => {
  expect(formatTimeGap(gapS)).toBe(expectedText);
});
