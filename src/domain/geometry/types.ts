export interface LatLng {
  lat: number;
  lng: number;
}

export interface ElevatedPosition extends LatLng {
  elevationM: number | null;
}

/** `zoom` is a Web Mercator level: the world is 256 × 2^zoom points wide. */
export interface MapRegion extends LatLng {
  zoom: number;
}

/** In screen points. */
export interface MapSize {
  width: number;
  height: number;
}

export interface PlanarOffset {
  eastM: number;
  northM: number;
}
