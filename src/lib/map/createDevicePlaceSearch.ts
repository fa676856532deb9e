import { searchPlaces } from '../../database/phone/placeRepository';
import {
  formatCoordinates,
  parseCoordinates,
} from '../../domain/geometry/coordinateText';
import type { PlaceSearch } from '../../services/PlaceSearch';
import type { SqlExecutor } from '../../services/SqlConnection';

/** Finds saved route names, marker labels and typed coordinates. */
export function createDevicePlaceSearch(database: SqlExecutor): PlaceSearch {
  return {
    async search(query) {
      const position = parseCoordinates(query);
      if (position !== null) {
        const name = formatCoordinates(position);
        return [
          {
            ...position,
            id: name,
            kind: 'coordinates',
            name,
            emoji: null,
            routeName: null,
          },
        ];
      }
      return query.trim() === '' ? [] : searchPlaces(database, query);
    },
  };
}
