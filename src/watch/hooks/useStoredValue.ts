import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { SqlExecutor } from '../../services/SqlConnection';
import { useIsForeground } from './useIsForeground';
import { useWatchRuntime } from './useWatchRuntime';

/**
 * Reads from the database now and after each transaction. Undefined while loading; a failure goes
 * to the error boundary. `readValue` must be declared at module level.
 */
export function useStoredValue<Value>(
  readValue: (executor: SqlExecutor) => Promise<Value>,
): Value | undefined {
  const { database } = useWatchRuntime();
  const { showBoundary } = useErrorBoundary();
  const isForeground = useIsForeground();
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    function reloadValue(): void {
      readValue(database).then(setValue, showBoundary);
    }
    reloadValue();
    return database.onCommit(reloadValue);
  }, [database, isForeground, readValue, showBoundary]);

  return value;
}
