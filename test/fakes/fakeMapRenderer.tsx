import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import type {
  MapCanvasProps,
  MapMarkerProps,
  MapPolylineProps,
  MapRenderer,
} from '../../src/services/MapRenderer';

// Each part passes its props on to a view, where a test reads them or fires their handlers.

function FakeCanvas({ cameraRef, ...props }: MapCanvasProps) {
  useImperativeHandle(cameraRef, () => ({
    moveToRegion: region => props.onRegionChange?.(region),
  }));
  return <View testID="map" {...props} />;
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
