import {
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LatLng } from '../../domain/geometry/types';
import type { EditorCamera } from '../../hooks/editor/useEditorCamera';
import type { MapLayer } from '../../services/MapRenderer';
import type { Place } from '../../services/PlaceSearch';
import { useTheme } from '../../styles/theme';
import { AppMap } from '../map/AppMap';
import { getEditorMapPadding } from './editorMetrics';
import { PressableDot } from './PressableDot';

interface EditorMapProps {
  camera: EditorCamera;
  layer: MapLayer;
  fitPositions?: readonly LatLng[];
  /** Null while no sheet covers the map. */
  sheetHeight: number | null;
  /** Kept in the center of the area above the sheet. */
  focusedPosition?: LatLng;
  userPosition: LatLng | null;
  foundPlace: Place | null;
  onPlacePress: (place: Place) => void;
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
  foundPlace,
  onPlacePress,
  onPress,
  children,
}: EditorMapProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(Infinity);
  const padding = useMemo(
    () => getEditorMapPadding(insets, height, sheetHeight),
    [insets, height, sheetHeight],
  );

  useEffect(() => {
    if (focusedPosition) {
      camera.panToPosition(focusedPosition);
    }
  }, [camera, focusedPosition, padding]);

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onTouchStart={camera.markInteraction}
      style={StyleSheet.absoluteFill}
    >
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
          <PressableDot
            position={userPosition}
            color={colors.userLocation}
            accessibilityLabel={t('editor.location.position')}
            onPress={() => onPress(userPosition)}
          />
        )}
        {foundPlace && (
          <PressableDot
            position={foundPlace}
            color={colors.foundPlace}
            accessibilityLabel={foundPlace.name}
            onPress={() => onPlacePress(foundPlace)}
          />
        )}
        {children}
      </AppMap>
    </View>
  );
}
