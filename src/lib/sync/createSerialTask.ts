import type { Listener } from '../../services/Emitter';

/**
 * Returns a function that requests a run of `task`. Runs never overlap, and all requests made
 * during a run result in one more run.
 */
export function createSerialTask(
  task: () => Promise<void>,
  onError: Listener<unknown>,
): () => void {
  let lastRun = Promise.resolve();
  let isRequested = false;

  return () => {
    if (isRequested) {
      return;
    }
    isRequested = true;
    lastRun = lastRun
      .then(() => {
        isRequested = false;
        return task();
      })
      .catch(onError);
  };
}
