import type { MapRenderer } from '../../services/MapRenderer';
import { GoogleCanvas } from './GoogleCanvas';
import { GoogleMarker } from './GoogleMarker';
import { GooglePolyline } from './GooglePolyline';

/** The Maps SDK crashes without an API key, so the native builds refuse to build without one. */
export const googleMapRenderer: MapRenderer = {
  Canvas: GoogleCanvas,
  Polyline: GooglePolyline,
  Marker: GoogleMarker,
};
