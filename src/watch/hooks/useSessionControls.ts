import { useWatchRuntime } from './useWatchRuntime';

interface SessionControls {
  startSession: (routeId: string) => void;
  pauseSession: () => void;
  resumeSession: () => void;
  endSession: () => void;
}

/** The recorder refuses a command that its state does not allow, such as the second press of a double tap. */
export function useSessionControls(): SessionControls {
  const { recorder, diagnostics } = useWatchRuntime();

  function logRefusal(command: Promise<void>): void {
    command.catch(error =>
      diagnostics.logEvent('Session command refused', error),
    );
  }

  return {
    startSession: routeId => logRefusal(recorder.startSession(routeId)),
    pauseSession: () => logRefusal(recorder.pauseSession()),
    resumeSession: () => logRefusal(recorder.resumeSession()),
    endSession: () => logRefusal(recorder.endSession()),
  };
}
