import { Linking, PermissionsAndroid, Platform, type Permission } from 'react-native';
import type { Permissions, WatchPermissionName } from '../../services/Permissions';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;
const HEALTH_PERMISSION_API_LEVEL = 36;

/** React Native has no constant for this permission, but passes any name on to Android. */
const READ_HEART_RATE = 'android.permission.health.READ_HEART_RATE' as Permission;

export const watchPermissions: Permissions<WatchPermissionName> = {
  // Android does not tell whether a request would still show a prompt.
  checkPermission: async name => ((await isGranted(name)) ? 'granted' : 'requestable'),

  async requestPermission(name) {
    await PermissionsAndroid.requestMultiple(listAndroidPermissions(name));
    return (await isGranted(name)) ? 'granted' : 'denied';
  },

  openSystemSettings: () => Linking.openSettings(),
};

/** Needs every listed permission, so an approximate location alone is not granted. */
async function isGranted(name: WatchPermissionName): Promise<boolean> {
  const results = await Promise.all(
    listAndroidPermissions(name).map(permission => PermissionsAndroid.check(permission)),
  );
  return results.every(Boolean);
}

function listAndroidPermissions(name: WatchPermissionName): Permission[] {
  const apiLevel = Number(Platform.Version);
  switch (name) {
    case 'location':
      return ['android.permission.ACCESS_FINE_LOCATION', 'android.permission.ACCESS_COARSE_LOCATION'];
    case 'heartRate':
      return apiLevel >= HEALTH_PERMISSION_API_LEVEL ? [READ_HEART_RATE] : ['android.permission.BODY_SENSORS'];
    case 'notifications':
      return apiLevel >= NOTIFICATION_PERMISSION_API_LEVEL ? ['android.permission.POST_NOTIFICATIONS'] : [];
  }
}
