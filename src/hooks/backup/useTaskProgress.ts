import { useEffect, useRef, useState } from 'react';
import type { TaskControls } from '../../lib/tasks/taskControls';

export interface TaskProgress {
  /** From 0 to 1 while a task runs, otherwise null. */
  fraction: number | null;
  /** Resolves with null when the task is cancelled. */
  runTask: <Result>(
    task: (controls: TaskControls) => Promise<Result>,
  ) => Promise<Result | null>;
  cancelTask: () => void;
}

/** Tracks one long task at a time. Unmounting cancels it. */
export function useTaskProgress(): TaskProgress {
  const [fraction, setFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask<Result>(
    task: (controls: TaskControls) => Promise<Result>,
  ): Promise<Result | null> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setFraction(0);
    try {
      // Whole percents limit a task to 100 renders.
      return await task({
        signal,
        onProgress: value => setFraction(Math.floor(value * 100) / 100),
      });
    } catch (error) {
      if (signal.aborted) {
        return null;
      }
      throw error;
    } finally {
      setFraction(null);
    }
  }

  return {
    fraction,
    runTask,
    cancelTask: () => controllerRef.current?.abort(),
  };
}
