import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type {
  Permissions,
  PhonePermissionName,
} from '../../services/Permissions';

/** An approximate position is enough to center the map, so either Android permission counts. */
export const phonePermissions: Permissions<PhonePermissionName> = {
  async checkPermission() {
    const results = Object.values(
      await checkMultiple(listLocationPermissions()),
    );
    if (results.includes('granted')) {
      return 'granted';
    }
    // The library's `denied` means that a prompt is still possible, unlike its `blocked`.
    return results.includes('denied') ? 'requestable' : 'denied';
  },

  async requestPermission() {
    const results = Object.values(
      await requestMultiple(listLocationPermissions()),
    );
    return results.includes('granted') ? 'granted' : 'denied';
  },

  openSystemSettings: () => openSettings(),
};

function listLocationPermissions(): Permission[] {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];
}
