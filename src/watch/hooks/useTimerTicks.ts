import { useEffect } from 'react';
import type { SessionSnapshot } from '../../domain/recording/sessionSnapshot';
import type { Unsubscribe } from '../../services/Emitter';
import { useIsForeground } from './useIsForeground';
import { useWatchRuntime } from './useWatchRuntime';

const MS_PER_SECOND = 1000;

/** While `isEnabled`, keeps the displayed time running between native events. */
export function useTimerTicks(isEnabled: boolean): void {
  const { recorder, clock } = useWatchRuntime();
  const isTicking = useIsForeground() && isEnabled;

  useEffect(() => {
    let cancelTimeout: Unsubscribe | undefined;
    function handleTick(): void {
      recorder.advanceTime();
      const delayMs = computeTickDelayMs(recorder.getSnapshot());
      cancelTimeout = clock.scheduleTimeout(handleTick, delayMs);
    }
    if (isTicking) {
      handleTick();
    }
    return () => cancelTimeout?.();
  }, [clock, isTicking, recorder]);
}

/** Ticks fall on whole seconds of moving time, so that the display skips no second. */
function computeTickDelayMs(snapshot: SessionSnapshot | null): number {
  const recording = snapshot?.state.recording;
  return recording?.status === 'recording'
    ? MS_PER_SECOND - (recording.timer.movingTimeMs % MS_PER_SECOND)
    : MS_PER_SECOND;
}
