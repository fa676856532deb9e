/** A late heart rate batch covers a few minutes at most, so older spans are not needed. */
const MAX_CLOSED_SPAN_COUNT = 16;
const RELAUNCH_GAP_MS = 1000;

interface MovingSpan {
  startTimeMs: number;
  endTimeMs: number;
}

/** All times are session time: epoch milliseconds that advance with the monotonic clock. */
export interface SessionTimer {
  startTimeMs: number;
  /** The time of the latest input. */
  currentTimeMs: number;
  /** Moving time at `currentTimeMs`. */
  movingTimeMs: number;
  /** The start of the open moving span, or null while the timer is stopped. */
  runningSinceMs: number | null;
  closedSpans: MovingSpan[];
}

export function createTimer(startTimeMs: number): SessionTimer {
  return {
    startTimeMs,
    currentTimeMs: startTimeMs,
    movingTimeMs: 0,
    runningSinceMs: startTimeMs,
    closedSpans: [],
  };
}

/** A `timeMs` in the past leaves the timer unchanged. */
export function advanceTimer(
  timer: SessionTimer,
  timeMs: number,
): SessionTimer {
  const elapsedMs = timeMs - timer.currentTimeMs;
  if (elapsedMs <= 0) {
    return timer;
  }
  return {
    ...timer,
    currentTimeMs: timeMs,
    movingTimeMs:
      timer.movingTimeMs + (timer.runningSinceMs === null ? 0 : elapsedMs),
  };
}

export function stopTimer(timer: SessionTimer): SessionTimer {
  if (timer.runningSinceMs === null) {
    return timer;
  }
  const span = {
    startTimeMs: timer.runningSinceMs,
    endTimeMs: timer.currentTimeMs,
  };
  return {
    ...timer,
    runningSinceMs: null,
    closedSpans: [...timer.closedSpans, span].slice(-MAX_CLOSED_SPAN_COUNT),
  };
}

export function resumeTimer(timer: SessionTimer): SessionTimer {
  return { ...timer, runningSinceMs: timer.currentTimeMs };
}

export function isInOpenSpan(timer: SessionTimer, timeMs: number): boolean {
  return timer.runningSinceMs !== null && timeMs >= timer.runningSinceMs;
}

export function wasMovingAt(timer: SessionTimer, timeMs: number): boolean {
  return (
    isInOpenSpan(timer, timeMs) ||
    timer.closedSpans.some(
      span => timeMs >= span.startTimeMs && timeMs <= span.endTimeMs,
    )
  );
}

/** `timeMs` is the current time or lies in the open span. */
export function getMovingTimeS(
  timer: SessionTimer,
  timeMs: number = timer.currentTimeMs,
): number {
  return (timer.movingTimeMs - (timer.currentTimeMs - timeMs)) / 1000;
}

/** The last moment at which the timer ran. A session that ends while paused ends here. */
export function getLastMovingTimeMs(timer: SessionTimer): number {
  const lastSpan = timer.closedSpans.at(-1);
  return timer.runningSinceMs === null && lastSpan
    ? lastSpan.endTimeMs
    : timer.currentTimeMs;
}

/** The session time at a launch. It follows the stored times even if the clock was set back. */
export function getRelaunchTimeMs(
  storedTimer: SessionTimer,
  wallClockMs: number,
): number {
  return Math.max(wallClockMs, storedTimer.currentTimeMs + RELAUNCH_GAP_MS);
}
