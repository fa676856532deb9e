import type { Steps } from '../../domain/steps/steps';
import { throwIfAborted } from './taskControls';
import { yieldToEventLoop } from './yieldToEventLoop';

const SLICE_DURATION_MS = 30;

/** Lets the UI run after each time slice. Work that fits in one slice waits for no timer. */
export async function runStepsInSlices<Result>(
  steps: Steps<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  let sliceStartMs = Date.now();
  let step = steps.next();
  while (!step.done) {
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    throwIfAborted(signal);
    step = steps.next();
  }
  return step.value;
}
