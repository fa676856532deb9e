import type { LatLng } from '../domain/geometry/types';

export interface Place extends LatLng {
  id: string;
  kind: 'route' | 'marker' | 'coordinates';
  name: string;
  /** Set for a marker. */
  emoji: string | null;
  /** Set for a marker: the name of its route. */
  routeName: string | null;
}

export interface PlaceSearch {
  search(query: string): Promise<Place[]>;
}
