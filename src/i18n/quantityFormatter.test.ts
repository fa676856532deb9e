import { i18n } from './i18n';
import { createQuantityFormatter } from './quantityFormatter';

it.each([
  ['m', '1112 m'],
  ['km', '1.11 km'],
  ['mi', '0.69 mi'],
] as const)('formats a distance in %s', (unit, expectedText) => {
  expect(
    createQuantityFormatter(i18n.t, unit).formatDistance(1111.95).text,
  ).toBe(expectedText);
});

it.each([
  ['km', 999, '999 m'],
  ['km', 1000, '1.00 km'],
  ['mi', 152.4, '500 ft'],
  ['mi', 161, '0.10 mi'],
] as const)(
  'formats a countdown with unit %s at %d m as %s',
  (unit, distanceM, expectedText) => {
    expect(
      createQuantityFormatter(i18n.t, unit).formatCountdown(distanceM).text,
    ).toBe(expectedText);
  },
);

it.each([
  ['m', '5:00 /km'],
  ['km', '5:00 /km'],
  ['mi', '8:03 /mi'],
] as const)('formats a pace with unit %s', (unit, expectedText) => {
  expect(
    createQuantityFormatter(i18n.t, unit).formatPace({
      distanceM: 1000,
      durationS: 300,
    }).text,
  ).toBe(expectedText);
});

it('formats a speed per hour', () => {
  expect(
    createQuantityFormatter(i18n.t, 'km').formatSpeed({
      distanceM: 1000,
      durationS: 300,
    }).text,
  ).toBe('12.0 km/h');
});

it('shows a dash for the pace of a session without distance', () => {
  expect(
    createQuantityFormatter(i18n.t, 'km').formatPace({
      distanceM: 0,
      durationS: 60,
    }).text,
  ).toBe('—');
});
