import type { Unsubscribe } from './Emitter';

export interface Clock {
  /** Wall clock time. It jumps when the user or the network sets the time. */
  getEpochMs(): number;
  /** Never decreases within one launch and includes device sleep. Its origin is arbitrary. */
  getMonotonicMs(): number;
  /** Local time minus UTC at `epochMs`. */
  getUtcOffsetMinutes(epochMs: number): number;
  /** Does not fire while a watch's screen is off, so guidance and recording never rely on it. */
  scheduleTimeout(callback: () => void, delayMs: number): Unsubscribe;
}
