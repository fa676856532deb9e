import { useContext, useRef, type RefObject } from 'react';
import type { MapMarker } from 'react-native-maps';
import { projectToMap, unwrapPosition } from '../../domain/geometry/mercator';
import type { LatLng } from '../../domain/geometry/types';
import type { MapMarkerProps } from '../../services/MapRenderer';
import { toCoordinate, toPosition, type CoordinateEvent } from './coordinates';
import { ZoomContext } from './ZoomContext';

/** A finger that is held still moves by up to this many points. */
const TOUCH_SLOP = 6;

type DragHandlers = Record<
  'onDragStart' | 'onDrag' | 'onDragEnd',
  (event: CoordinateEvent) => void
>;

/**
 * A marker has no long press event, because a long press starts its drag. A drag that ends
 * without movement is therefore reported as a long press.
 */
export function useMarkerDrag(
  markerRef: RefObject<MapMarker | null>,
  { position, onDrag, onDragEnd, onLongPress }: MapMarkerProps,
): DragHandlers {
  const zoomRef = useContext(ZoomContext);
  const dragRef = useRef<{ origin?: LatLng; hasMoved: boolean }>({
    hasMoved: false,
  });

  return {
    onDragStart: () => {
      dragRef.current = { hasMoved: false };
    },
    onDrag: ({ nativeEvent }) => {
      const drag = dragRef.current;
      const dragPosition = toPosition(nativeEvent.coordinate);
      // The SDK lifts the marker above the finger, so movement counts from the first drag event.
      drag.origin ??= dragPosition;
      drag.hasMoved ||=
        computeScreenDistance(drag.origin, dragPosition, zoomRef.current) >
        TOUCH_SLOP;
      if (drag.hasMoved) {
        onDrag?.(dragPosition);
      }
    },
    onDragEnd: ({ nativeEvent }) => {
      if (dragRef.current.hasMoved) {
        onDragEnd?.(toPosition(nativeEvent.coordinate));
      } else {
        markerRef.current?.setCoordinates(toCoordinate(position));
        onLongPress?.();
      }
    },
  };
}

function computeScreenDistance(from: LatLng, to: LatLng, zoom: number): number {
  const fromPoint = projectToMap(from, zoom);
  const toPoint = projectToMap(unwrapPosition(to, from.lng), zoom);
  return Math.hypot(toPoint.x - fromPoint.x, toPoint.y - fromPoint.y);
}
