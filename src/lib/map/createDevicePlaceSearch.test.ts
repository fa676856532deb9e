import { startTestPhone } from '../../../test/createTestPhone';
import {
  createCheckpoint,
  createMarker,
  createRoute,
} from '../../../test/factories/routes';
import { createDevicePlaceSearch } from './createDevicePlaceSearch';

const route = createRoute({
  name: 'Harbour Loop',
  points: [
    createMarker({ lat: 3, lng: 4, emoji: '☕', label: 'Café' }),
    createCheckpoint({ lat: 1, lng: 2 }),
  ],
});

async function searchPlaces(query: string) {
  const { runtime } = await startTestPhone({ routes: [route] });
  return createDevicePlaceSearch(runtime.database).search(query);
}

it('finds a route by name, at its start', async () => {
  expect(await searchPlaces('harbour')).toMatchObject([
    { kind: 'route', name: 'Harbour Loop', lat: 1, lng: 2 },
  ]);
});

it('finds a marker by label, with the name of its route', async () => {
  expect(await searchPlaces('cafe')).toMatchObject([
    { kind: 'marker', name: 'Café', emoji: '☕', routeName: 'Harbour Loop' },
  ]);
});

it('finds typed coordinates', async () => {
  expect(await searchPlaces('37.77, -122.46')).toMatchObject([
    { kind: 'coordinates', lat: 37.77, lng: -122.46 },
  ]);
});

it.each(['91, 0', ' '])('finds nothing for "%s"', async query => {
  expect(await searchPlaces(query)).toEqual([]);
});
