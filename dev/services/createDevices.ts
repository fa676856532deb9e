import { v4 as createUuid } from 'uuid';
import { version } from '../../package.json';
import { createWatchLink } from '../../src/lib/sync/createWatchLink';
import type {
  CommonServices,
  PhoneServices,
  WatchServices,
} from '../../src/services/AppServices';
import { Emitter } from '../../src/services/Emitter';
import type { HapticPattern } from '../../src/services/Haptics';
import type {
  PhonePermissionName,
  WatchPermissionName,
} from '../../src/services/Permissions';
import type { SqlConnection } from '../../src/services/SqlConnection';
import { FakeBackButton } from '../../test/fakes/FakeBackButton';
import { FakeClock } from '../../test/fakes/FakeClock';
import { FakeFileSystem } from '../../test/fakes/FakeFileSystem';
import {
  createFakeTransportPair,
  type FakeLinkChannel,
  type FakeLinkTransport,
} from '../../test/fakes/FakeLinkTransport';
import { FakeLocationSource } from '../../test/fakes/FakeLocationSource';
import { FakeNetworkStatus } from '../../test/fakes/FakeNetworkStatus';
import { FakePermissions } from '../../test/fakes/FakePermissions';
import { FakeWatchDisplay } from '../../test/fakes/FakeWatchDisplay';
import { FakeWatchSensors } from '../../test/fakes/FakeWatchSensors';
import { FakeWorkoutService } from '../../test/fakes/FakeWorkoutService';
import type { SqlJsStorage } from '../../test/fakes/SqlJsStorage';
import { leafletMapRenderer } from '../map/leafletMapRenderer';
import { HOME_POSITION } from '../simulation/terrain';
import {
  createBrowserDocumentSource,
  createBrowserShareSheet,
} from './browserFiles';
import { createFakePlaceSearch } from './createFakePlaceSearch';
import type { DeviceName } from './DatabaseFileStore';

export type DeviceStorages = Record<DeviceName, SqlJsStorage>;

export interface Devices {
  phone: PreviewPhone;
  watch: PreviewWatch;
  channel: FakeLinkChannel;
}

/** A paired phone and watch that share one clock. */
export function createDevices(storages: DeviceStorages): Devices {
  const now = new Date();
  const clock = new FakeClock(now.toISOString());
  clock.utcOffsetMinutes = -now.getTimezoneOffset();
  const { channel, phoneTransport, watchTransport } = createFakeTransportPair();
  return {
    phone: new PreviewPhone(storages.phone, clock, phoneTransport),
    watch: new PreviewWatch(storages.watch, clock, watchTransport),
    channel,
  };
}

class PreviewDevice implements CommonServices {
  readonly createId = (): string => createUuid();
  readonly backButton = new FakeBackButton();
  /** While set, a launch cannot open the database. */
  isDatabaseLocked = false;
  readonly watchLink;

  constructor(
    readonly storage: SqlJsStorage,
    readonly clock: FakeClock,
    readonly transport: FakeLinkTransport,
  ) {
    this.watchLink = createWatchLink(transport);
  }

  readonly openSqlConnection = (): Promise<SqlConnection> =>
    this.isDatabaseLocked
      ? Promise.reject(new Error('database is locked'))
      : this.storage.openConnection();
}

class PreviewPhone extends PreviewDevice implements PhoneServices {
  readonly appVersion = version;
  readonly mapRenderer = leafletMapRenderer;
  readonly createPlaceSearch = createFakePlaceSearch;
  readonly locationSource = new FakeLocationSource(HOME_POSITION);
  readonly permissions = new FakePermissions<PhonePermissionName>();
  readonly networkStatus = new FakeNetworkStatus();
  readonly fileSystem = new FakeFileSystem();
  readonly shareSheet = createBrowserShareSheet(this.fileSystem);
  readonly documentSource = createBrowserDocumentSource(this.fileSystem);
}

class PreviewWatch extends PreviewDevice implements WatchServices {
  readonly sensors = new FakeWatchSensors();
  readonly permissions = new FakePermissions<WatchPermissionName>();
  readonly workoutService = new FakeWorkoutService();
  readonly playedHaptics = new Emitter<HapticPattern>();
  readonly haptics = { playPattern: this.playedHaptics.emit };
  readonly display = new FakeWatchDisplay();
}
