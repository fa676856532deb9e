import type { BackButton } from './BackButton';
import type { Clock } from './Clock';
import type { DocumentSource } from './DocumentSource';
import type { FileSystem } from './FileSystem';
import type { Haptics } from './Haptics';
import type { LocationSource } from './LocationSource';
import type { MapRenderer } from './MapRenderer';
import type { NetworkStatus } from './NetworkStatus';
import type {
  Permissions,
  PhonePermissionName,
  WatchPermissionName,
} from './Permissions';
import type { PlaceSearch } from './PlaceSearch';
import type { ShareSheet } from './ShareSheet';
import type { SqlConnection, SqlExecutor } from './SqlConnection';
import type { WatchDisplay } from './WatchDisplay';
import type { WatchLink } from './WatchLink';
import type { WatchSensors } from './WatchSensors';
import type { WorkoutService } from './WorkoutService';

export interface CommonServices {
  openSqlConnection: () => Promise<SqlConnection>;
  /** Returns a new UUID. */
  createId: () => string;
  clock: Clock;
  watchLink: WatchLink;
  backButton: BackButton;
}

/** What an entry point passes to `App`. */
export interface PhoneServices extends CommonServices {
  appVersion: string;
  mapRenderer: MapRenderer;
  createPlaceSearch: (database: SqlExecutor) => PlaceSearch;
  locationSource: LocationSource;
  permissions: Permissions<PhonePermissionName>;
  networkStatus: NetworkStatus;
  fileSystem: FileSystem;
  shareSheet: ShareSheet;
  documentSource: DocumentSource;
}

/** What an entry point passes to `WatchApp`. */
export interface WatchServices extends CommonServices {
  sensors: WatchSensors;
  permissions: Permissions<WatchPermissionName>;
  workoutService: WorkoutService;
  haptics: Haptics;
  display: WatchDisplay;
}
