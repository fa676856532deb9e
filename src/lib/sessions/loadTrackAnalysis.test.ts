import fc from 'fast-check';
import { startTestPhone } from '../../../test/createTestPhone';
import { createRoute } from '../../../test/factories/routes';
import { createSession, createTrack } from '../../../test/factories/sessions';
import { findValueRange } from '../../domain/charts/chartSamples';
import type { TrackPoint } from '../../domain/sessions/types';
import { loadTrackAnalysis } from './loadTrackAnalysis';

const HOUR_POINT_COUNT = 3600;

const whiteNoiseDm = fc.sample(fc.integer({ min: -30, max: 30 }), {
  numRuns: HOUR_POINT_COUNT,
  seed: 1,
  unbiased: true,
});

const NOISE_CASES: [string, (index: number) => number][] = [
  ['white', index => whiteNoiseDm[index] / 10],
  ['slowly drifting', index => 3 * Math.sin(index / 40)],
];

async function analyzeTrack(
  pointCount: number,
  getOverrides: (index: number) => Partial<TrackPoint>,
) {
  const route = createRoute();
  const session = createSession(route, { movingDurationS: pointCount });
  const track = createTrack(session, pointCount, getOverrides);
  const { runtime } = await startTestPhone({
    routes: [route],
    sessions: [{ session, track, route }],
  });
  return loadTrackAnalysis(runtime.database, session);
}

it.each(NOISE_CASES)(
  'gives under 20 m of ascent for a flat hour with ±3 m of %s noise',
  async (_, getNoiseM) => {
    const { elevationProfile } = await analyzeTrack(
      HOUR_POINT_COUNT,
      index => ({ elevationM: 100 + getNoiseM(index) }),
    );

    expect(elevationProfile?.ascentM).toBeLessThan(20);
  },
);

it.each(NOISE_CASES)(
  'measures a 500 m climb with %s noise within 25 m',
  async (_, getNoiseM) => {
    const { elevationProfile } = await analyzeTrack(
      HOUR_POINT_COUNT,
      index => ({
        elevationM: (500 * index) / HOUR_POINT_COUNT + getNoiseM(index),
      }),
    );

    expect(elevationProfile?.ascentM).toBeGreaterThan(475);
    expect(elevationProfile?.ascentM).toBeLessThan(525);
  },
);

it('counts no ascent for one elevation that is 50 m too high', async () => {
  const elevationsM = new Array<number>(100).fill(100).fill(150, 50, 51);

  const { elevationProfile } = await analyzeTrack(100, index => ({
    elevationM: elevationsM[index],
  }));

  expect(elevationProfile?.ascentM).toBe(0);
});

it('gives each chart of a 36,000-point session at most 600 values', async () => {
  const analysis = await analyzeTrack(36_000, index => ({
    hr: 120 + (index % 50),
    elevationM: index % 700,
  }));

  expect(analysis.heartRateSamples.length).toBeLessThanOrEqual(600);
  expect(analysis.elevationProfile?.samples.length).toBeLessThanOrEqual(600);
});

it('keeps a heart rate peak of one second in a 36,000-point session', async () => {
  const heartRates = new Array<number>(36_000)
    .fill(150)
    .fill(198, 20_001, 20_002);

  const { heartRateSamples } = await analyzeTrack(36_000, index => ({
    hr: heartRates[index],
  }));

  expect(findValueRange(heartRateSamples)).toEqual({ min: 150, max: 198 });
});

it('has nothing to draw without a track', async () => {
  expect(await analyzeTrack(0, () => ({}))).toEqual({
    lines: [],
    heartRateSamples: [],
    elevationProfile: null,
  });
});
