import type { Database } from '../database/Database';
import { openDatabase } from '../database/openDatabase';
import { PHONE_MIGRATIONS } from '../database/phone/migrations';
import { readSettings } from '../database/settingsRepository';
import type { Settings } from '../domain/settings/types';
import type { PhoneServices } from '../services/AppServices';
import { DiagnosticsLog } from './diagnostics/DiagnosticsLog';
import { startPhoneSync } from './sync/phoneSync';
import type { RunningSync } from './sync/types';

/** The running phone app without its UI. Each use case takes the members that it needs. */
export interface PhoneRuntime extends PhoneServices {
  database: Database;
  diagnostics: DiagnosticsLog;
  initialSettings: Settings;
  onSyncNotice: RunningSync['onNotice'];
  stopRuntime: () => Promise<void>;
}

export async function startPhoneRuntime(
  services: PhoneServices,
): Promise<PhoneRuntime> {
  const database = await openDatabase(
    await services.openSqlConnection(),
    PHONE_MIGRATIONS,
  );
  const diagnostics = await DiagnosticsLog.load(database, services.clock);
  const initialSettings = await readSettings(database);
  const sync = startPhoneSync({ ...services, database, diagnostics });

  return {
    ...services,
    database,
    diagnostics,
    initialSettings,
    onSyncNotice: sync.onNotice,
    stopRuntime: () => {
      sync.stopSync();
      return database.close();
    },
  };
}
