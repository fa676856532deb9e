import L from 'leaflet';
import type { LatLng, MapRegion } from '../../src/domain/geometry/types';
import type { MapPadding } from '../../src/services/MapRenderer';

export function toPosition(latLng: L.LatLng): LatLng {
  const { lat, lng } = latLng.wrap();
  return { lat, lng };
}

export function getRegion(map: L.Map, padding: MapPadding): MapRegion {
  const center = map.getSize().divideBy(2).add(getCenterOffset(padding));
  return {
    ...toPosition(map.containerPointToLatLng(center)),
    zoom: map.getZoom(),
  };
}

export function setRegion(
  map: L.Map,
  { lat, lng, zoom }: MapRegion,
  padding: MapPadding,
  isAnimated = false,
): void {
  updateMapSize(map);
  const center = map
    .project({ lat, lng }, zoom)
    .subtract(getCenterOffset(padding));
  map.setView(map.unproject(center, zoom), zoom, { animate: isAnimated });
}

/** A screen lower in the navigation stack has no size, and keeps its camera. */
export function updateMapSize(map: L.Map): void {
  if (map.getContainer().clientWidth > 0) {
    map.invalidateSize();
  }
}

function getCenterOffset({ top, right, bottom, left }: MapPadding): L.Point {
  return L.point((left - right) / 2, (top - bottom) / 2);
}
