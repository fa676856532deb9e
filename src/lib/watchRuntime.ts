import type { Database } from '../database/Database';
import { openDatabase } from '../database/openDatabase';
import { WATCH_MIGRATIONS } from '../database/watch/migrations';
import type { WatchServices } from '../services/AppServices';
import { DiagnosticsLog } from './diagnostics/DiagnosticsLog';
import { RecordingController } from './recording/RecordingController';

/** The running watch app without its UI. */
export interface WatchRuntime extends WatchServices {
  database: Database;
  diagnostics: DiagnosticsLog;
  recorder: RecordingController;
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
  const dependencies = { ...services, database, diagnostics };
  const recorder = await RecordingController.load(dependencies);

  return {
    ...dependencies,
    recorder,
    stopRuntime: () => {
      recorder.stopSensors();
      return database.close();
    },
  };
}
