import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import type { MapCanvasProps } from '../../src/services/MapRenderer';
import { useTheme } from '../../src/styles/theme';
import { BasemapLayer } from './BasemapLayer';
import { createBasemapStyle } from './basemapStyle';
import {
  getRegion,
  setRegion,
  toPosition,
  updateMapSize,
} from './leafletCamera';
import './map.css';
import { LeafletMapContext } from './useLeafletMap';

const MAP_OPTIONS: L.MapOptions = {
  attributionControl: false,
  doubleClickZoom: false,
  fadeAnimation: false,
  keyboard: false,
  maxZoom: 20,
  minZoom: 0,
  preferCanvas: true,
  // Leaflet ignores a camera move that arrives during a zoom animation.
  zoomAnimation: false,
  zoomControl: false,
  zoomSnap: 0,
};

export function LeafletCanvas(props: MapCanvasProps): ReactElement {
  const { cameraRef, padding, layer, accessibilityLabel, children } = props;
  const theme = useTheme();
  const { map, containerRef } = useMapInstance(props);

  useImperativeHandle(cameraRef, () => ({
    moveToRegion: (region, { isAnimated }) =>
      map && setRegion(map, region, padding, isAnimated),
  }));

  useEffect(() => {
    const basemap = new BasemapLayer(createBasemapStyle(theme, layer));
    map?.addLayer(basemap);
    return () => void basemap.remove();
  }, [map, theme, layer]);

  return (
    <>
      <div
        ref={containerRef}
        role="application"
        aria-label={accessibilityLabel}
        className="map"
      />
      <small
        className="map-credit"
        style={{ bottom: padding.bottom, color: theme.colors.mutedText }}
      >
        © OpenStreetMap
      </small>
      {map && <LeafletMapContext value={map}>{children}</LeafletMapContext>}
    </>
  );
}

function useMapInstance({
  initialRegion,
  padding,
  onPress,
  onRegionChange,
}: MapCanvasProps): { map: L.Map | null; containerRef: Ref<HTMLDivElement> } {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const initializeCamera = useEffectEvent((newMap: L.Map) =>
    setRegion(newMap, initialRegion, padding),
  );
  const handleClick = useEffectEvent(({ latlng }: L.LeafletMouseEvent) =>
    onPress?.(toPosition(latlng)),
  );
  const handleMoveEnd = useEffectEvent((movedMap: L.Map, isGesture: boolean) =>
    onRegionChange(getRegion(movedMap, padding), { isGesture }),
  );

  useLayoutEffect(() => {
    const container = containerRef.current;
    if (container === null) {
      return undefined;
    }
    const newMap = L.map(container, MAP_OPTIONS);
    initializeCamera(newMap);
    newMap.on('click', event => handleClick(event));
    observeMoves(newMap, isGesture => handleMoveEnd(newMap, isGesture));
    const resizeObserver = new ResizeObserver(() => updateMapSize(newMap));
    resizeObserver.observe(container);
    setMap(newMap);
    return () => {
      resizeObserver.disconnect();
      newMap.off('moveend').remove();
    };
  }, []);

  return { map, containerRef };
}

function observeMoves(
  map: L.Map,
  onMoveEnd: (isGesture: boolean) => void,
): void {
  let isGesture = false;
  function handleGesture(): void {
    isGesture = true;
  }
  map.on('dragstart', handleGesture);
  map.getContainer().addEventListener('wheel', handleGesture);
  map.getContainer().addEventListener('touchmove', handleGesture);
  map.on('moveend', () => {
    onMoveEnd(isGesture);
    isGesture = false;
  });
}
