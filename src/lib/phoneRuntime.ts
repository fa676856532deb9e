import type { Database } from '../database/Database';
import { openDatabase } from '../database/openDatabase';
import { PHONE_MIGRATIONS } from '../database/phone/migrations';
import { readSettings } from '../database/settingsRepository';
import type { Settings } from '../domain/settings/types';
import type { PhoneServices } from '../services/AppServices';
import { DiagnosticsLog } from './diagnostics/DiagnosticsLog';

/** The running phone app without its UI. Each use case takes the members that it needs. */
export interface PhoneRuntime extends PhoneServices {
  database: Database;
  diagnostics: DiagnosticsLog;
  initialSettings: Settings;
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

  return {
    ...services,
    database,
    diagnostics,
    initialSettings: await readSettings(database),
    stopRuntime: () => database.close(),
  };
}
