import { formatDuration } from './duration';

it.each([
  [0, '0:00'],
  [59.6, '1:00'],
  [252, '4:12'],
  [3600, '1:00:00'],
  [39_599, '10:59:59'],
])('formats %d s as %s', (durationS, expectedText) => {
  expect(formatDuration(durationS)).toBe(expectedText);
});
