import fc from 'fast-check';
import { applyPlanarOffset } from '../../src/domain/geometry/positions';
import type { Session } from '../../src/domain/sessions/types';
import { createGpsNoise } from '../simulation/gpsNoise';
import { createTrack } from './sessions';

const CENTER = { lat: 46.56, lng: 7.96 };
const RADIUS_M = 800;
const SPEED_MPS = 3;
const GPS_NOISE_M = 3;
const HEART_RATE_INTERVAL_S = 5;

const sensorErrorArbitrary = fc.record({
  timeMs: fc.nat(40),
  elevationCm: fc.integer({ min: -300, max: 300 }),
  accuracyCm: fc.integer({ min: 300, max: 800 }),
  bpm: fc.integer({ min: -5, max: 5 }),
});

/** Laps of a hilly circle at 1 Hz, with seeded noise in position, time, elevation, accuracy and heart rate. */
export function createNoisyTrack(session: Session, pointCount: number) {
  const startMs = Date.parse(session.startAt);
  const addGpsNoise = createGpsNoise(GPS_NOISE_M, 1);
  const errors = fc.sample(fc.noBias(sensorErrorArbitrary), {
    seed: 1,
    numRuns: pointCount,
  });

  return createTrack(session, pointCount, index => {
    const angleRad = (index * SPEED_MPS) / RADIUS_M;
    const position = applyPlanarOffset(CENTER, {
      eastM: RADIUS_M * Math.cos(angleRad),
      northM: RADIUS_M * Math.sin(angleRad),
    });
    const { timeMs, elevationCm, accuracyCm } = errors[index];
    return {
      ...addGpsNoise(position),
      t: new Date(startMs + index * 1000 + timeMs).toISOString(),
      elevationM: 1200 + 60 * Math.sin(angleRad) + elevationCm / 100,
      accuracyM: accuracyCm / 100,
      hr: 150 + errors[index - (index % HEART_RATE_INTERVAL_S)].bpm,
    };
  });
}
