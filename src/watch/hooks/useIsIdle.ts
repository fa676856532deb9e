import { useEffect, useState } from 'react';
import { useWatchRuntime } from './useWatchRuntime';

/** Long enough to wait for a first fix with the wrist down. */
const IDLE_TIMEOUT_MS = 180_000;

/** True after `IDLE_TIMEOUT_MS` of the always-on state, whose refreshes stand in for a timer. */
export function useIsIdle(): boolean {
  const { display, clock } = useWatchRuntime();
  const [isIdle, setIsIdle] = useState(false);

  useEffect(() => {
    let ambientStartMs = Infinity;
    return display.onAmbientChange(isAmbient => {
      const nowMs = clock.getMonotonicMs();
      ambientStartMs = isAmbient ? Math.min(ambientStartMs, nowMs) : Infinity;
      setIsIdle(nowMs - ambientStartMs >= IDLE_TIMEOUT_MS);
    });
  }, [clock, display]);

  return isIdle;
}
