import { createClock } from './createClock';

const clock = createClock(() => 0);

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([
  { zone: 'UTC+13', timezoneOffset: -780, expectedMinutes: 780 },
  { zone: 'UTC-5', timezoneOffset: 300, expectedMinutes: -300 },
  { zone: 'UTC', timezoneOffset: 0, expectedMinutes: 0 },
])(
  'reports $zone as $expectedMinutes minutes',
  ({ timezoneOffset, expectedMinutes }) => {
    jest
      .spyOn(Date.prototype, 'getTimezoneOffset')
      .mockReturnValue(timezoneOffset);

    expect(clock.getUtcOffsetMinutes(0)).toBe(expectedMinutes);
  },
);

it('fires only the timeouts that were not cancelled', () => {
  jest.useFakeTimers();
  const firedNames: string[] = [];
  clock.scheduleTimeout(() => firedNames.push('kept'), 1000);
  const cancelTimeout = clock.scheduleTimeout(
    () => firedNames.push('cancelled'),
    1000,
  );

  cancelTimeout();
  jest.advanceTimersByTime(1000);

  expect(firedNames).toEqual(['kept']);
});
