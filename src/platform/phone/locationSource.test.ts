import Geolocation, {
  type GeoPosition,
} from 'react-native-geolocation-service';
import { locationSource } from './locationSource';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));

const getCurrentPosition = jest.mocked(Geolocation.getCurrentPosition);

beforeEach(() => {
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({
      coords: { latitude: 37.77, longitude: -122.46 },
    } as GeoPosition),
  );
});

it('resolves with the coordinates of the position', async () => {
  expect(await locationSource.getCurrentPosition()).toEqual({
    lat: 37.77,
    lng: -122.46,
  });
});

it("overrides the library's unlimited wait, unlimited age and settings dialog", async () => {
  await locationSource.getCurrentPosition();

  expect(getCurrentPosition.mock.lastCall?.[2]).toMatchObject({
    timeout: 15_000,
    maximumAge: 60_000,
    showLocationDialog: false,
  });
});

it('rejects with an Error that names the failure', async () => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError?.({ code: 3, message: 'Location request timed out.' }),
  );

  await expect(locationSource.getCurrentPosition()).rejects.toThrow(
    'code 3: Location request timed out.',
  );
});
