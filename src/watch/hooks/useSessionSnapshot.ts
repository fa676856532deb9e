import { useSyncExternalStore } from 'react';
import type { SessionSnapshot } from '../../domain/recording/sessionSnapshot';
import type { Unsubscribe } from '../../services/Emitter';
import { useIsForeground } from './useIsForeground';
import { useWatchRuntime } from './useWatchRuntime';

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

/** Does not update in the background, where Android would queue every render for hours. */
export function useSessionSnapshot(): SessionSnapshot | null {
  const { recorder } = useWatchRuntime();
  const isForeground = useIsForeground();
  return useSyncExternalStore(
    isForeground ? recorder.onChange : skipSubscription,
    recorder.getSnapshot,
  );
}
