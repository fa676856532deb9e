import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { SqlExecutor } from '../../services/SqlConnection';
import { useIsForeground } from './useIsForeground';
import { useWatchRuntime } from './useWatchRuntime';

/**
 * Reads from the database now and after each transaction. Undefined while loading; a failure goes
 * to the error boundary. Transactions within `getReloadDelayMs` of the current value share one
 * reload. Both functions must be declared at module level.
 */
export function useStoredValue<Value>(
  readValue: (executor: SqlExecutor) => Promise<Value>,
  getReloadDelayMs?: (value: Value) => number,
): Value | undefined {
  const { database } = useWatchRuntime();
  const { showBoundary } = useErrorBoundary();
  const isForeground = useIsForeground();
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    let reloadDelayMs = 0;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function reloadValue(): void {
      timeoutId = undefined;
      readValue(database).then(storedValue => {
        reloadDelayMs = getReloadDelayMs?.(storedValue) ?? 0;
        setValue(storedValue);
      }, showBoundary);
    }
    reloadValue();
    const unsubscribe = database.onCommit(() => {
      timeoutId ??= setTimeout(reloadValue, reloadDelayMs);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [database, getReloadDelayMs, isForeground, readValue, showBoundary]);

  return value;
}
