import L from 'leaflet';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { unwrapPosition } from '../../src/domain/geometry/mercator';
import type { MapMarkerProps } from '../../src/services/MapRenderer';
import { getImageSourceSet } from './imageSourceSet';
import { useLeafletMap } from './useLeafletMap';
import { useMarkerGestures } from './useMarkerGestures';

/** Leaflet adds a marker's screen y to its z-index, so one step must exceed any screen height. */
const Z_INDEX_STEP = 10_000;

export function LeafletMarker(props: MapMarkerProps): ReactElement {
  const {
    position,
    anchor,
    zIndex,
    image,
    rotationDeg = 0,
    accessibilityLabel,
  } = props;
  const map = useLeafletMap();
  const [element] = useState(() => document.createElement('div'));
  const isDraggable = props.onDragEnd !== undefined;
  const isInteractive = isDraggable || props.onPress !== undefined;
  const marker = useMemo(
    () =>
      L.marker([0, 0], {
        icon: L.divIcon({ html: element, className: '', iconSize: [0, 0] }),
        draggable: isDraggable,
        interactive: isInteractive,
        keyboard: false,
      }),
    [element, isDraggable, isInteractive],
  );
  const { onPointerDown } = useMarkerGestures(marker, props);

  useEffect(() => {
    marker.setLatLng(unwrapPosition(position, map.getCenter().lng));
    marker.setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [map, marker, position, zIndex]);

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  return createPortal(
    <div
      role={isInteractive ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      aria-hidden={accessibilityLabel === undefined}
      onPointerDown={onPointerDown}
      className="map-marker"
      style={{
        translate: `${-100 * anchor.x}% ${-100 * anchor.y}%`,
        rotate: `${rotationDeg}deg`,
      }}
    >
      {image === undefined ? (
        props.children
      ) : (
        <img alt="" srcSet={getImageSourceSet(image)} />
      )}
    </div>,
    element,
  );
}
