import { useImperativeHandle, useRef, type RefObject } from 'react';
import type MapView from 'react-native-maps';
import type { Camera, Details, MapViewProps, Region } from 'react-native-maps';
import type { MapRegion } from '../../domain/geometry/types';
import type { MapCanvasProps } from '../../services/MapRenderer';
import { TRANSITION_DURATION_MS } from '../../styles/metrics';
import { toCoordinate, toPosition } from './coordinates';

interface GoogleCamera {
  zoomRef: RefObject<number>;
  mapProps: MapViewProps & { ref: RefObject<MapView | null> };
}

export function useGoogleCamera({
  cameraRef,
  initialRegion,
  onRegionChange,
}: MapCanvasProps): GoogleCamera {
  const mapRef = useRef<MapView>(null);
  const zoomRef = useRef(initialRegion.zoom);
  // The native map drops a camera move until it is ready. Null from then on.
  const pendingRegionRef = useRef<MapRegion | null>(initialRegion);

  useImperativeHandle(cameraRef, () => ({
    moveToRegion: (region, { isAnimated }) => {
      if (pendingRegionRef.current !== null) {
        pendingRegionRef.current = region;
      } else if (isAnimated) {
        mapRef.current?.animateCamera(toCamera(region), {
          duration: TRANSITION_DURATION_MS,
        });
      } else {
        mapRef.current?.setCamera(toCamera(region));
      }
    },
  }));

  function handleMapReady(): void {
    if (pendingRegionRef.current !== null) {
      mapRef.current?.setCamera(toCamera(pendingRegionRef.current));
      pendingRegionRef.current = null;
    }
  }

  /** The event's region has no zoom level, so the camera is queried. */
  function handleRegionChange(
    _region: Region,
    { isGesture = false }: Details,
  ): void {
    mapRef.current?.getCamera().then(
      ({ center, zoom = zoomRef.current }) => {
        zoomRef.current = zoom;
        onRegionChange({ ...toPosition(center), zoom }, { isGesture });
      },
      // The query fails when the map was unmounted in the meantime.
      () => undefined,
    );
  }

  return {
    zoomRef,
    mapProps: {
      ref: mapRef,
      initialCamera: toCamera(initialRegion),
      onMapReady: handleMapReady,
      onRegionChangeComplete: handleRegionChange,
    },
  };
}

function toCamera(region: MapRegion): Camera {
  return {
    center: toCoordinate(region),
    zoom: region.zoom,
    heading: 0,
    pitch: 0,
  };
}
