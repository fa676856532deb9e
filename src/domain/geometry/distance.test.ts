import { computeDistanceM, computeLineLengthM } from './distance';

describe('computeDistanceM', () => {
  it('measures 0.01° of the equator as 1,111.95 m', () => {
    expect(
      computeDistanceM({ lat: 0, lng: 0 }, { lat: 0, lng: 0.01 }),
    ).toBeCloseTo(1111.95, 2);
  });

  it('takes the short way across the antimeridian', () => {
    expect(
      computeDistanceM({ lat: 0, lng: 179.995 }, { lat: 0, lng: -179.995 }),
    ).toBeCloseTo(1111.95, 2);
  });

  it('measures antipodes as half the circumference', () => {
    expect(
      computeDistanceM({ lat: 45, lng: 10 }, { lat: -45, lng: -170 }),
    ).toBeCloseTo(Math.PI * 6_371_000, 0);
  });
});

describe('computeLineLengthM', () => {
  it('is 0 for an empty line', () => {
    expect(computeLineLengthM([])).toBe(0);
  });
});
