import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  type MapPressEvent,
  type MapType,
  type MarkerPressEvent,
} from 'react-native-maps';
import type { MapCanvasProps, MapLayer } from '../../services/MapRenderer';
import { useTheme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { toPosition, type CoordinateEvent } from './coordinates';
import { PASSIVE_MARKER_ID } from './GoogleMarker';
import { createMapStyle } from './mapStyle';
import { useGoogleCamera } from './useGoogleCamera';
import { ZoomContext } from './ZoomContext';

const MAP_TYPES: Record<MapLayer, MapType> = {
  standard: 'standard',
  terrain: 'terrain',
  satellite: 'hybrid',
};

export function GoogleCanvas(props: MapCanvasProps): ReactElement {
  const { padding, layer, accessibilityLabel, onPress, children } = props;
  const { isDark } = useTheme();
  const mapStyle = useThemedStyles(createMapStyle);
  const { zoomRef, mapProps } = useGoogleCamera(props);

  function reportPress({ nativeEvent }: CoordinateEvent): void {
    onPress?.(toPosition(nativeEvent.coordinate));
  }

  function handlePress(event: MapPressEvent): void {
    // A marker's press event bubbles to the map.
    if (event.nativeEvent.action !== 'marker-press') {
      reportPress(event);
    }
  }

  /** Android ignores `tappable`, so a chevron would swallow a tap on the line. */
  function handleMarkerPress(event: MarkerPressEvent): void {
    if (event.nativeEvent.id === PASSIVE_MARKER_ID) {
      reportPress(event);
    }
  }

  return (
    <MapView
      {...mapProps}
      provider="google"
      accessibilityLabel={accessibilityLabel}
      mapType={MAP_TYPES[layer]}
      // Flat colors would hide the relief. Android resets a style only for an empty array.
      customMapStyle={layer === 'standard' ? mapStyle : []}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      mapPadding={padding}
      // Camera fitting and the direction chevrons assume a flat map with north up.
      pitchEnabled={false}
      rotateEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      toolbarEnabled={false}
      onPress={handlePress}
      onMarkerPress={handleMarkerPress}
      // A tap on a place's label raises this event in place of `onPress`.
      onPoiClick={reportPress}
      style={StyleSheet.absoluteFill}
    >
      <ZoomContext value={zoomRef}>{children}</ZoomContext>
    </MapView>
  );
}
