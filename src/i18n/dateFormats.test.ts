import { formatLocalTime } from './dateFormats';

const MORNING_AT_UTC_PLUS_13 = {
  timestamp: '2027-01-09T18:00:00.000Z',
  utcOffsetMinutes: 780,
};

it('shows the time of day in the recorded UTC offset', () => {
  expect(formatLocalTime(MORNING_AT_UTC_PLUS_13, 'time')).toMatch(/^0?7:00/);
});

it('shows the date in the recorded UTC offset', () => {
  expect(formatLocalTime(MORNING_AT_UTC_PLUS_13, 'dayMonth')).toContain('10');
});
