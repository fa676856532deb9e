import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LatLng } from '../../domain/geometry/types';
import type { EditorCamera } from '../../hooks/useEditorCamera';
import type { MapLayer } from '../../services/MapRenderer';
import { useTheme } from '../../styles/theme';
import { AppMap } from '../map/AppMap';
import { PositionDot } from '../map/PositionDot';
import { getEditorMapPadding } from './editorMetrics';

interface EditorMapProps {
  camera: EditorCamera;
  layer: MapLayer;
  fitPositions?: readonly LatLng[];
  /** Null while no sheet covers the map. */
  sheetHeight: number | null;
  /** Kept in the center of the area above the sheet. */
  focusedPosition?: LatLng;
  userPosition: LatLng | null;
  foundPosition: LatLng | null;
  onPress: (position: LatLng) => void;
  children: ReactNode;
}

export function EditorMap({
  camera,
  layer,
  fitPositions,
  sheetHeight,
  focusedPosition,
  userPosition,
  foundPosition,
  onPress,
  children,
}: EditorMapProps): ReactElement {
  const [, foundColor, userColor] = useTheme().colors.trackColors;
  const insets = useSafeAreaInsets();
  const padding = useMemo(
    () => getEditorMapPadding(insets, sheetHeight),
    [insets, sheetHeight],
  );

  useEffect(() => {
    if (focusedPosition) {
      camera.panToPosition(focusedPosition);
    }
  }, [camera, focusedPosition, padding]);

  return (
    <View onTouchStart={camera.markInteraction} style={StyleSheet.absoluteFill}>
      <AppMap
        cameraRef={camera.cameraRef}
        fitPositions={fitPositions}
        initialRegion={camera.initialRegion}
        layer={layer}
        padding={padding}
        onPress={onPress}
        onRegionChange={camera.trackRegion}
      >
        {userPosition && (
          <PositionDot position={userPosition} color={userColor} />
        )}
        {foundPosition && (
          <PositionDot position={foundPosition} color={foundColor} />
        )}
        {children}
      </AppMap>
    </View>
  );
}
