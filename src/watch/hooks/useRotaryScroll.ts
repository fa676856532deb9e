import { useContext, useEffect, useEffectEvent } from 'react';
import { WatchRuntimeContext } from './useWatchRuntime';

/** `onScroll` receives points; positive scrolls down. It is not called before the runtime has started. */
export function useRotaryScroll(onScroll: (distance: number) => void): void {
  const display = useContext(WatchRuntimeContext)?.display;
  const handleScroll = useEffectEvent(onScroll);

  useEffect(
    () => display?.onRotaryScroll(distance => handleScroll(distance)),
    [display],
  );
}
