import type { SqlExecutor } from '../../services/SqlConnection';
import { readProperty, writeProperty } from '../propertyRepository';

const PROPERTY_NAME = 'lastSyncedAt';

interface RouteCounts {
  /** Routes whose current version the watch has acknowledged. */
  routeCount: number;
  /** Routes that are queued, or sent and not acknowledged. */
  waitingRouteCount: number;
}

export interface WatchSummary extends RouteCounts {
  /** When the phone last stored a message from the watch. */
  lastSyncedAt: string | null;
}

export async function readWatchSummary(
  executor: SqlExecutor,
): Promise<WatchSummary> {
  const [counts] = await executor.executeSql<RouteCounts>(
    `SELECT COUNT(CASE WHEN watchStatus = 'onWatch' THEN 1 END) AS routeCount,
       COUNT(CASE WHEN watchStatus IN ('waiting', 'sent') THEN 1 END) AS waitingRouteCount
     FROM routes`,
  );
  return {
    ...counts,
    lastSyncedAt: await readProperty<string>(executor, PROPERTY_NAME),
  };
}

export function writeLastSyncedAt(
  transaction: SqlExecutor,
  lastSyncedAt: string,
): Promise<void> {
  return writeProperty(transaction, PROPERTY_NAME, lastSyncedAt);
}
