import type { Database } from '../database/Database';
import { openDatabase } from '../database/openDatabase';
import { WATCH_MIGRATIONS } from '../database/watch/migrations';
import type { WatchServices } from '../services/AppServices';
import { DiagnosticsLog } from './diagnostics/DiagnosticsLog';

/** The running watch app without its UI. */
export interface WatchRuntime extends WatchServices {
  database: Database;
  diagnostics: DiagnosticsLog;
  stopRuntime: () => Promise<void>;
}

export async function startWatchRuntime(
  services: WatchServices,
): Promise<WatchRuntime> {
  const database = await openDatabase(
    await services.openSqlConnection(),
    WATCH_MIGRATIONS,
  );
  const diagnostics = await DiagnosticsLog.load(database, services.clock);

  return {
    ...services,
    database,
    diagnostics,
    stopRuntime: () => database.close(),
  };
}
