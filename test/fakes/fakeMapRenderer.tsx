import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import type { MapRegion } from '../../src/domain/geometry/types';
import type {
  MapCanvasProps,
  MapMarkerProps,
  MapPolylineProps,
  MapRenderer,
} from '../../src/services/MapRenderer';

// Each part passes its props on to a view, where a test reads them or fires their handlers.

/** The view's `region` prop is the camera. Firing `regionChange` stands for a pan or a pinch. */
function FakeCanvas({ cameraRef, ...props }: MapCanvasProps) {
  const [region, setRegion] = useState(props.initialRegion);

  function moveCamera(nextRegion: MapRegion, cause = { isGesture: true }) {
    setRegion(nextRegion);
    props.onRegionChange(nextRegion, cause);
  }
  useImperativeHandle(cameraRef, () => ({
    moveToRegion: nextRegion => moveCamera(nextRegion, { isGesture: false }),
  }));

  const viewProps = { ...props, region, onRegionChange: moveCamera };
  return <View testID="map" {...viewProps} />;
}

function FakePolyline(props: MapPolylineProps) {
  return <View testID="map-polyline" {...props} />;
}

function FakeMarker(props: MapMarkerProps) {
  return <View testID="map-marker" {...props} />;
}

export const fakeMapRenderer: MapRenderer = {
  Canvas: FakeCanvas,
  Polyline: FakePolyline,
  Marker: FakeMarker,
};
