import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '../database/Database';
import { openDatabase } from '../database/openDatabase';
import { WATCH_MIGRATIONS } from '../database/watch/migrations';
import type { WatchServices } from '../services/AppServices';
import { DiagnosticsLog } from './diagnostics/DiagnosticsLog';
import { RecordingController } from './recording/RecordingController';
import type { SyncNotice } from './sync/types';
import { startWatchSync } from './sync/watchSync';

/** The running watch app without its UI. */
export interface WatchRuntime extends WatchServices {
  database: Database;
  diagnostics: DiagnosticsLog;
  recorder: RecordingController;
  /** Holds the latest notice until the user dismisses it, also while no UI is attached. */
  syncNoticeStore: StoreApi<{ notice: SyncNotice | null }>;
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
  const sync = await startWatchSync(dependencies);
  const syncNoticeStore = createStore<{ notice: SyncNotice | null }>(() => ({
    notice: null,
  }));
  sync.onNotice(notice => syncNoticeStore.setState({ notice }));

  return {
    ...dependencies,
    recorder,
    syncNoticeStore,
    stopRuntime: () => {
      recorder.stopSensors();
      sync.stopSync();
      return database.close();
    },
  };
}
