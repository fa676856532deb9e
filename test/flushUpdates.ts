import { act } from '@testing-library/react-native';

/** A press can chain a write, a query, a render and a dependent query, each in its own task. */
const TASK_COUNT = 4;
const TASK_DURATION_MS = 16;

/** Runs the pending database work and the renders that follow from it. */
export async function flushUpdates() {
  for (let taskIndex = 0; taskIndex < TASK_COUNT; taskIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(TASK_DURATION_MS));
  }
}
