import { openDatabase } from '../src/database/openDatabase';
import { writeSettings } from '../src/database/settingsRepository';
import { WATCH_MIGRATIONS } from '../src/database/watch/migrations';
import { upsertWatchRoute } from '../src/database/watch/watchRouteRepository';
import type { Route } from '../src/domain/routes/types';
import type { ProgressProfile } from '../src/domain/sessions/types';
import { DEFAULT_SETTINGS } from '../src/domain/settings/types';
import type { DistanceUnit } from '../src/domain/units/distance';
import { startWatchRuntime } from '../src/lib/watchRuntime';
import type { WatchPermissionName } from '../src/services/Permissions';
import { createTestStorage } from './createTestStorage';
import { createSequentialId } from './factories/ids';
import { FakeBackButton } from './fakes/FakeBackButton';
import { FakeClock } from './fakes/FakeClock';
import { FakeHaptics } from './fakes/FakeHaptics';
import { FakePermissions } from './fakes/FakePermissions';
import { FakeWatchDisplay } from './fakes/FakeWatchDisplay';
import { FakeWatchLink } from './fakes/FakeWatchLink';
import { FakeWatchSensors } from './fakes/FakeWatchSensors';
import { FakeWorkoutService } from './fakes/FakeWorkoutService';
import type { SqlJsStorage } from './fakes/SqlJsStorage';

/** What the watch's database holds before the app starts. */
export interface WatchData {
  routes?: Route[];
  /** Stored with each of `routes`. */
  bestProgressProfile?: ProgressProfile | null;
  unit?: DistanceUnit;
}

export type TestWatch = Awaited<ReturnType<typeof createTestWatch>>;

/** Watch services on fakes and real SQLite. Plain Node can load this module. */
export async function createTestWatch(data: WatchData = {}) {
  const storage = await createTestStorage();
  await storeWatchData(storage, data);
  return {
    storage,
    openSqlConnection: storage.openConnection,
    createId: createSequentialId,
    clock: new FakeClock(),
    watchLink: new FakeWatchLink(),
    backButton: new FakeBackButton(),
    sensors: new FakeWatchSensors(),
    permissions: new FakePermissions<WatchPermissionName>(),
    workoutService: new FakeWorkoutService(),
    haptics: new FakeHaptics(),
    display: new FakeWatchDisplay(),
  };
}

/** A watch runtime without UI. */
export async function startTestWatch(data: WatchData = {}) {
  const watch = await createTestWatch(data);
  return { watch, runtime: await startWatchRuntime(watch) };
}

async function storeWatchData(
  storage: SqlJsStorage,
  { routes = [], bestProgressProfile = null, unit }: WatchData,
) {
  const database = await openDatabase(
    await storage.openConnection(),
    WATCH_MIGRATIONS,
  );
  await database.runTransaction(async transaction => {
    for (const route of routes) {
      await upsertWatchRoute(transaction, { route, bestProgressProfile });
    }
    if (unit) {
      await writeSettings(transaction, { ...DEFAULT_SETTINGS, unit });
    }
  });
  await database.close();
}
