import type { MapRenderer } from '../../src/services/MapRenderer';
import { LeafletCanvas } from './LeafletCanvas';
import { LeafletMarker } from './LeafletMarker';
import { LeafletPolyline } from './LeafletPolyline';

export const leafletMapRenderer: MapRenderer = {
  Canvas: LeafletCanvas,
  Polyline: LeafletPolyline,
  Marker: LeafletMarker,
};
