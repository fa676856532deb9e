import type {
  Permissions,
  WatchPermissionName,
} from '../../services/Permissions';

type WatchPermissions = Permissions<WatchPermissionName>;

/** A session needs location. Without heart rate it records all the same. */
export interface SensorAccess {
  hasLocation: boolean;
  hasHeartRate: boolean;
}

export async function checkSensorAccess(
  permissions: WatchPermissions,
): Promise<SensorAccess> {
  return {
    hasLocation: (await permissions.checkPermission('location')) === 'granted',
    hasHeartRate:
      (await permissions.checkPermission('heartRate')) === 'granted',
  };
}

/** Shows the system prompts one after another. A refusal of location skips the others. */
export async function requestSensorAccess(
  permissions: WatchPermissions,
): Promise<void> {
  if ((await permissions.requestPermission('location')) === 'granted') {
    await permissions.requestPermission('heartRate');
    await permissions.requestPermission('notifications');
  }
}
