import { version } from '../../../package.json';
import { createDevicePlaceSearch } from '../../lib/map/createDevicePlaceSearch';
import type { PhoneServices } from '../../services/AppServices';
import { createCommonServices } from '../createCommonServices';
import { googleMapRenderer } from '../map/googleMapRenderer';
import { createNetworkStatus } from './createNetworkStatus';
import { documentSource } from './documentSource';
import { fileSystem } from './fileSystem';
import { locationSource } from './locationSource';
import { phonePermissions } from './phonePermissions';
import { shareSheet } from './shareSheet';

/** React Native provides this global but has no type for it. */
declare const performance: { now(): number };

export function createPhoneServices(): PhoneServices {
  return {
    // This clock stops during device sleep, which is harmless because the phone records nothing.
    ...createCommonServices(() => performance.now()),
    appVersion: version,
    mapRenderer: googleMapRenderer,
    createPlaceSearch: createDevicePlaceSearch,
    locationSource,
    permissions: phonePermissions,
    networkStatus: createNetworkStatus(),
    fileSystem,
    shareSheet,
    documentSource,
  };
}
