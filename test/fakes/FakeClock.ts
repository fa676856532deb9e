import type { Clock } from '../../src/services/Clock';

interface ScheduledTimeout {
  dueMs: number;
  callback: () => void;
}

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  utcOffsetMinutes = 0;
  private epochOffsetMs: number;
  private monotonicMs = 0;
  private readonly timeouts = new Set<ScheduledTimeout>();

  constructor(startTimestamp = '2027-01-09T07:00:00.000Z') {
    this.epochOffsetMs = Date.parse(startTimestamp);
  }

  getEpochMs() {
    return this.epochOffsetMs + this.monotonicMs;
  }

  getMonotonicMs() {
    return this.monotonicMs;
  }

  getUtcOffsetMinutes() {
    return this.utcOffsetMinutes;
  }

  scheduleTimeout(callback: () => void, delayMs: number) {
    const timeout = { dueMs: this.monotonicMs + delayMs, callback };
    this.timeouts.add(timeout);
    return () => {
      this.timeouts.delete(timeout);
    };
  }

  /** Moves both clocks and fires the timeouts that become due, in order. */
  advanceTime(durationMs: number) {
    const endMs = this.monotonicMs + durationMs;
    let timeout = this.findNextTimeout(endMs);
    while (timeout !== undefined) {
      this.timeouts.delete(timeout);
      this.monotonicMs = timeout.dueMs;
      timeout.callback();
      timeout = this.findNextTimeout(endMs);
    }
    this.monotonicMs = endMs;
  }

  /** Moves the wall clock only, as when the time is set. */
  setEpochMs(epochMs: number) {
    this.epochOffsetMs = epochMs - this.monotonicMs;
  }

  private findNextTimeout(endMs: number) {
    return [...this.timeouts]
      .filter(timeout => timeout.dueMs <= endMs)
      .sort((first, second) => first.dueMs - second.dueMs)
      .at(0);
  }
}
