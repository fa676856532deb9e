import type L from 'leaflet';
import { useEffect, useRef } from 'react';
import type { MapMarkerProps } from '../../src/services/MapRenderer';
import { toPosition } from './leafletCamera';

const LONG_PRESS_DURATION_MS = 500;

/** Unlike on a phone, a drag starts without a long press. Leaflet sends no click after a drag. */
export function useMarkerGestures(
  marker: L.Marker,
  { onPress, onLongPress, onDrag, onDragEnd }: MapMarkerProps,
): { onPointerDown: (event: { timeStamp: number }) => void } {
  const pressStartMs = useRef(Infinity);

  useEffect(() => {
    const handlers: L.LeafletEventHandlerFnMap = {
      click: ({ originalEvent }) =>
        originalEvent.timeStamp - pressStartMs.current >= LONG_PRESS_DURATION_MS
          ? onLongPress?.()
          : onPress?.(),
      drag: () => onDrag?.(toPosition(marker.getLatLng())),
      dragend: () => onDragEnd?.(toPosition(marker.getLatLng())),
    };
    marker.on(handlers);
    return () => void marker.off(handlers);
  }, [marker, onPress, onLongPress, onDrag, onDragEnd]);

  return {
    onPointerDown: ({ timeStamp }) => {
      pressStartMs.current = timeStamp;
    },
  };
}
