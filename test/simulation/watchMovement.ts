import type { LatLng } from '../../src/domain/geometry/types';
import type { TestWatch } from '../createTestWatch';
import { simulateMovement, type SimulatedFix } from './routeSimulator';

interface FixOptions {
  accuracyM?: number;
  ageS?: number;
  elevationM?: number | null;
}

/** Reports `position` as measured `ageS` before the watch's current time. */
export function emitFix(
  { sensors, clock }: TestWatch,
  { lat, lng }: LatLng,
  { accuracyM = 5, ageS = 0, elevationM = 20 }: FixOptions = {},
) {
  sensors.location.emitSample({
    lat,
    lng,
    elevationM,
    accuracyM,
    monotonicMs: clock.getMonotonicMs() - ageS * 1000,
  });
}

export function emitHeartRate(
  { sensors, clock }: TestWatch,
  bpm: number | null,
  ageS = 0,
) {
  sensors.heartRate.emitSample({
    bpm,
    monotonicMs: clock.getMonotonicMs() - ageS * 1000,
  });
}

/**
 * sql.js settles in microtasks, so every started write has finished by the next task.
 * Unlike `waitForSync`, it works with fake timers, but not in a browser.
 */
export function waitForWrites() {
  return new Promise<void>(resolve => setImmediate(() => resolve()));
}

export interface WatchMovement {
  speedMps?: number;
  /** Reported with each fix. */
  bpm?: number;
}

const DEFAULT_SPEED_MPS = 5;

/** Carries the watch along `line` with one fix a second, the first at the current time. */
export async function moveWatch(
  watch: TestWatch,
  line: readonly LatLng[],
  { speedMps = DEFAULT_SPEED_MPS, bpm }: WatchMovement = {},
) {
  for (const fix of simulateMovement(line, { speedMps })) {
    emitSamples(watch, fix, bpm);
    await waitForWrites();
  }
}

/** Like `moveWatch`, but in one task, so that React renders once and not for each fix. */
export function moveWatchInOneTask(
  watch: TestWatch,
  line: readonly LatLng[],
  { speedMps = DEFAULT_SPEED_MPS, bpm }: WatchMovement = {},
) {
  simulateMovement(line, { speedMps }).forEach(fix =>
    emitSamples(watch, fix, bpm),
  );
  return waitForWrites();
}

function emitSamples(watch: TestWatch, fix: SimulatedFix, bpm?: number) {
  watch.clock.advanceTime(fix.elapsedTimeS === 0 ? 0 : 1000);
  emitFix(watch, fix);
  if (bpm !== undefined) {
    emitHeartRate(watch, bpm);
  }
}
