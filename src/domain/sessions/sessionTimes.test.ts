import { hasSameDayNeighbor, isYearImplied } from './sessionTimes';

describe('isYearImplied', () => {
  const time = { timestamp: '2027-01-01T12:00:00.000Z', utcOffsetMinutes: 0 };

  it.each([
    { ageDays: 180, timestamp: '2027-06-30T12:00:00.000Z', expected: true },
    { ageDays: 181, timestamp: '2027-07-01T12:00:00.000Z', expected: false },
  ])('is $expected after $ageDays days', ({ timestamp, expected }) => {
    expect(isYearImplied(time, { ...time, timestamp })).toBe(expected);
  });
});

describe('hasSameDayNeighbor', () => {
  /** 10:00 and 12:00 UTC on the same date. */
  function createStarts(utcOffsetMinutes: number) {
    return [
      { startAt: '2027-01-09T10:00:00.000Z', utcOffsetMinutes },
      { startAt: '2027-01-09T12:00:00.000Z', utcOffsetMinutes },
    ];
  }

  it.each([0, 1])('is true at index %i of two sessions on one day', index => {
    expect(hasSameDayNeighbor(createStarts(0), index)).toBe(true);
  });

  it('is false when local midnight lies between the sessions', () => {
    expect(hasSameDayNeighbor(createStarts(13 * 60), 0)).toBe(false);
  });
});
