import { insertRoute } from '../src/database/phone/routeRepository';
import { insertSession } from '../src/database/phone/sessionRepository';
import { openDatabase } from '../src/database/openDatabase';
import { PHONE_MIGRATIONS } from '../src/database/phone/migrations';
import { writeSettings } from '../src/database/settingsRepository';
import type { Route } from '../src/domain/routes/types';
import type { RecordedSession } from '../src/domain/sessions/types';
import { DEFAULT_SETTINGS, type Settings } from '../src/domain/settings/types';
import { createDevicePlaceSearch } from '../src/lib/map/createDevicePlaceSearch';
import { startPhoneRuntime } from '../src/lib/phoneRuntime';
import type { MapRenderer } from '../src/services/MapRenderer';
import { createTestStorage } from './createTestStorage';
import { createSequentialId } from './factories/ids';
import { FakeBackButton } from './fakes/FakeBackButton';
import { FakeClock } from './fakes/FakeClock';
import { FakeDocumentSource } from './fakes/FakeDocumentSource';
import { FakeFileSystem } from './fakes/FakeFileSystem';
import { FakeLocationSource } from './fakes/FakeLocationSource';
import { FakeNetworkStatus } from './fakes/FakeNetworkStatus';
import { FakePermissions } from './fakes/FakePermissions';
import { FakeShareSheet } from './fakes/FakeShareSheet';
import { FakeWatchLink } from './fakes/FakeWatchLink';
import type { SqlJsStorage } from './fakes/SqlJsStorage';

/** What the phone's database holds before the app starts. */
export interface PhoneData {
  routes?: Route[];
  sessions?: RecordedSession[];
  settings?: Partial<Settings>;
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** Keeps this module free of React Native, so that plain Node can load it. */
const emptyMapRenderer: MapRenderer = {
  Canvas: () => null,
  Polyline: () => null,
  Marker: () => null,
};

/** Phone services on fakes and real SQLite. */
export async function createTestPhone(data: PhoneData = {}) {
  const storage = await createTestStorage();
  await storePhoneData(storage, data);
  return {
    storage,
    appVersion: '1.2.3',
    openSqlConnection: storage.openConnection,
    createId: createSequentialId,
    clock: new FakeClock(),
    watchLink: new FakeWatchLink(),
    backButton: new FakeBackButton(),
    mapRenderer: emptyMapRenderer,
    createPlaceSearch: createDevicePlaceSearch,
    locationSource: new FakeLocationSource({ lat: 0, lng: 0 }),
    permissions: new FakePermissions<'location'>(),
    networkStatus: new FakeNetworkStatus(),
    fileSystem: new FakeFileSystem(),
    shareSheet: new FakeShareSheet(),
    documentSource: new FakeDocumentSource(),
  };
}

/** A phone runtime without UI, for tests of use cases. */
export async function startTestPhone(data: PhoneData = {}) {
  const phone = await createTestPhone(data);
  return { phone, runtime: await startPhoneRuntime(phone) };
}

async function storePhoneData(
  storage: SqlJsStorage,
  { routes = [], sessions = [], settings }: PhoneData,
) {
  const database = await openDatabase(
    await storage.openConnection(),
    PHONE_MIGRATIONS,
  );
  await database.runTransaction(async transaction => {
    for (const route of routes) {
      await insertRoute(transaction, route);
    }
    for (const recordedSession of sessions) {
      await insertSession(transaction, recordedSession);
    }
    if (settings) {
      await writeSettings(transaction, { ...DEFAULT_SETTINGS, ...settings });
    }
  });
  await database.close();
}
