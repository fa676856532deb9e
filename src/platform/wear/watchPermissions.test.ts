import { PermissionsAndroid, Platform } from 'react-native';
import { watchPermissions } from './watchPermissions';

const check = jest.spyOn(PermissionsAndroid, 'check');
const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation();
const getApiLevel = jest.spyOn(Platform, 'Version', 'get');

function grantPermissions(...names: string[]) {
  check.mockImplementation(permission => Promise.resolve(names.includes(permission.replace('android.permission.', ''))));
}

beforeEach(() => {
  getApiLevel.mockReturnValue(36);
  grantPermissions();
});

it.each([
  { name: 'heartRate', apiLevel: 35, expectedPermission: 'BODY_SENSORS' },
  { name: 'heartRate', apiLevel: 36, expectedPermission: 'health.READ_HEART_RATE' },
  { name: 'notifications', apiLevel: 33, expectedPermission: 'POST_NOTIFICATIONS' },
] as const)('requests $expectedPermission for $name on API $apiLevel', async ({ name, apiLevel, expectedPermission }) => {
  getApiLevel.mockReturnValue(apiLevel);

  await watchPermissions.requestPermission(name);

  expect(requestMultiple).toHaveBeenLastCalledWith([`android.permission.${expectedPermission}`]);
});

it('needs no notification permission before API 33', async () => {
  getApiLevel.mockReturnValue(30);

  expect(await watchPermissions.checkPermission('notifications')).toBe('granted');
});

it('reports a missing permission as requestable', async () => {
  expect(await watchPermissions.checkPermission('heartRate')).toBe('requestable');
});

it('accepts a precise location', async () => {
  grantPermissions('ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION');

  expect(await watchPermissions.requestPermission('location')).toBe('granted');
});

it('treats an approximate location as denied', async () => {
  grantPermissions('ACCESS_COARSE_LOCATION');

  expect(await watchPermissions.requestPermission('location')).toBe('denied');
});
