import { useEffect, useState } from 'react';
import { useWatchRuntime } from './useWatchRuntime';

/** Also brings the session's time up to date at each refresh of the always-on screen. */
export function useIsAmbient(): boolean {
  const { display, recorder } = useWatchRuntime();
  const [isAmbient, setIsAmbient] = useState(false);

  useEffect(
    () =>
      display.onAmbientChange(isNowAmbient => {
        setIsAmbient(isNowAmbient);
        recorder.advanceTime();
      }),
    [display, recorder],
  );

  return isAmbient;
}
