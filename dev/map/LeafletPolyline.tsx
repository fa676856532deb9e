import L from 'leaflet';
import { useEffect } from 'react';
import { unwrapLine } from '../../src/domain/geometry/mercator';
import type { MapPolylineProps } from '../../src/services/MapRenderer';
import { useLeafletMap } from './useLeafletMap';

const OVERLAY_PANE_Z_INDEX = 400;

export function LeafletPolyline({
  positions,
  color,
  opacity = 1,
  width,
  zIndex,
}: MapPolylineProps): null {
  const map = useLeafletMap();

  useEffect(() => {
    // Leaflet orders lines only by pane.
    const pane = `line${zIndex}`;
    if (!map.getPane(pane)) {
      map.createPane(pane).style.zIndex = String(OVERLAY_PANE_Z_INDEX + zIndex);
    }
    const polyline = L.polyline(unwrapLine(positions, map.getCenter().lng), {
      pane,
      color,
      opacity,
      weight: width,
      interactive: false,
      smoothFactor: 0.5,
    }).addTo(map);
    return () => void polyline.remove();
  }, [map, positions, color, opacity, width, zIndex]);

  return null;
}
