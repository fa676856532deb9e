import { useEffect, useState } from 'react';
import { FIX_TIMEOUT_S } from '../../domain/guidance/thresholds';
import { isFixAccurate } from '../../domain/recording/locationFix';
import type { Unsubscribe } from '../../services/Emitter';
import { useIsForeground } from './useIsForeground';
import { useIsIdle } from './useIsIdle';
import { useWatchRuntime } from './useWatchRuntime';

/** Runs the receiver before a session. Returns true while it has a recent, accurate fix. */
export function useGpsWarmUp(): boolean {
  const { sensors, clock } = useWatchRuntime();
  const isForeground = useIsForeground();
  const isIdle = useIsIdle();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isForeground || isIdle) {
      return undefined;
    }
    let cancelTimeout: Unsubscribe | undefined;
    const unsubscribe = sensors.onLocation(sample => {
      if (isFixAccurate(sample)) {
        setIsReady(true);
        cancelTimeout?.();
        cancelTimeout = clock.scheduleTimeout(
          () => setIsReady(false),
          FIX_TIMEOUT_S * 1000,
        );
      }
    });
    return () => {
      unsubscribe();
      cancelTimeout?.();
      setIsReady(false);
    };
  }, [clock, isForeground, isIdle, sensors]);

  return isReady;
}
