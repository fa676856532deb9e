import { useEffect, useState } from 'react';
import { startPhoneRuntime, type PhoneRuntime } from '../../lib/phoneRuntime';
import type { PhoneServices } from '../../services/AppServices';

type StartupState =
  | { status: 'starting' }
  | { status: 'ready'; runtime: PhoneRuntime }
  | { status: 'failed'; error: unknown };

/**
 * Android can mount a new root while the previous one is still closing the database file,
 * so each startup waits for the previous shutdown.
 */
let previousShutdown: Promise<unknown> = Promise.resolve();

export function useRuntimeStartup(services: PhoneServices): {
  startup: StartupState;
  retryStartup: () => void;
} {
  const [startup, setStartup] = useState<StartupState>({ status: 'starting' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const pendingRuntime = previousShutdown.then(() =>
      startPhoneRuntime(services),
    );
    pendingRuntime.then(
      runtime => isCurrent && setStartup({ status: 'ready', runtime }),
      (error: unknown) => isCurrent && setStartup({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
      setStartup({ status: 'starting' });
      previousShutdown = pendingRuntime
        .then(runtime => runtime.stopRuntime())
        .catch(() => undefined);
    };
  }, [services, retryCount]);

  return { startup, retryStartup: () => setRetryCount(retryCount + 1) };
}
