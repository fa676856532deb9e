import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { phonePermissions } from './phonePermissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock'),
);

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

it.each([
  { fine: 'granted', coarse: 'granted', expectedStatus: 'granted' },
  { fine: 'denied', coarse: 'granted', expectedStatus: 'granted' },
  { fine: 'denied', coarse: 'denied', expectedStatus: 'requestable' },
  { fine: 'blocked', coarse: 'blocked', expectedStatus: 'denied' },
  { fine: 'unavailable', coarse: 'unavailable', expectedStatus: 'denied' },
])(
  'checks fine $fine and coarse $coarse as $expectedStatus',
  async ({ fine, coarse, expectedStatus }) => {
    (checkMultiple as jest.Mock).mockResolvedValue({
      [FINE]: fine,
      [COARSE]: coarse,
    });

    expect(await phonePermissions.checkPermission('location')).toBe(
      expectedStatus,
    );
  },
);

it('reports a refused prompt as denied', async () => {
  (requestMultiple as jest.Mock).mockResolvedValue({
    [FINE]: 'denied',
    [COARSE]: 'denied',
  });

  expect(await phonePermissions.requestPermission('location')).toBe('denied');
});

it.each([
  {
    platform: 'ios',
    expectedPermissions: ['ios.permission.LOCATION_WHEN_IN_USE'],
  },
  { platform: 'android', expectedPermissions: [FINE, COARSE] },
] as const)(
  'requests only foreground location on $platform',
  async ({ platform, expectedPermissions }) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await phonePermissions.requestPermission('location');

    expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
  },
);
