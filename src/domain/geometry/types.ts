export interface LatLng {
  lat: number;
  lng: number;
}

/** `zoom` is a Web Mercator level: the world is 256 × 2^zoom points wide. */
export interface MapRegion extends LatLng {
  zoom: number;
}

export interface PlanarOffset {
  eastM: number;
  northM: number;
}
