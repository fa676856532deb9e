import { createDevicePlaceSearch } from '../../src/lib/map/createDevicePlaceSearch';
import type { Place, PlaceSearch } from '../../src/services/PlaceSearch';
import type { SqlExecutor } from '../../src/services/SqlConnection';

const FIXED_PLACES = [
  { name: 'Alamo Square', emoji: '🏠', lat: 37.7764, lng: -122.4347 },
  { name: 'Buena Vista Park', emoji: '🌲', lat: 37.7684, lng: -122.4413 },
  {
    name: 'Conservatory of Flowers',
    emoji: '🌸',
    lat: 37.7726,
    lng: -122.4602,
  },
  { name: 'Kezar Stadium', emoji: '🏟️', lat: 37.7669, lng: -122.456 },
  { name: 'Twin Peaks', emoji: '⛰️', lat: 37.7546, lng: -122.4465 },
].map((place): Place => ({
  ...place,
  id: place.name,
  kind: 'marker',
  routeName: 'San Francisco',
}));

/** Adds fixed places on the sample basemap to the results of the app's own search. */
export function createFakePlaceSearch(database: SqlExecutor): PlaceSearch {
  const deviceSearch = createDevicePlaceSearch(database);
  return {
    async search(query) {
      const searchText = query.trim().toLowerCase();
      const fixedPlaces = FIXED_PLACES.filter(
        ({ name }) =>
          searchText !== '' && name.toLowerCase().includes(searchText),
      );
      return [...(await deviceSearch.search(query)), ...fixedPlaces];
    },
  };
}
