import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { computeViewport } from '../../domain/geometry/mapViewport';
import type { LatLng, MapSize } from '../../domain/geometry/types';
import type { MapLayer, MapPadding } from '../../services/MapRenderer';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { useMapCamera, type MapCameraOptions } from './useMapCamera';
import { MapViewportContext } from './useMapViewport';

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
/** Used until the map has been measured. */
const ESTIMATED_SIZE: MapSize = { width: 390, height: 640 };
/** Room for the pins on the edge of a fitted route. */
const FIT_MARGIN = { horizontal: 44, vertical: 20 };

interface AppMapProps extends MapCameraOptions {
  /** The edges that controls and panels cover. */
  padding?: MapPadding;
  layer?: MapLayer;
  onPress?: (position: LatLng) => void;
  children?: ReactNode;
}

/** A map that fills its parent. */
export function AppMap({
  padding = NO_PADDING,
  layer = 'standard',
  onPress,
  children,
  ...cameraOptions
}: AppMapProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { Canvas } = useRuntime().mapRenderer;
  const [size, setSize] = useState(ESTIMATED_SIZE);
  const { region, canvasProps } = useMapCamera(cameraOptions, {
    width:
      size.width - padding.left - padding.right - 2 * FIT_MARGIN.horizontal,
    height:
      size.height - padding.top - padding.bottom - 2 * FIT_MARGIN.vertical,
  });
  const viewport = useMemo(() => computeViewport(region, size), [region, size]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures 0 and keeps its camera.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <MapViewportContext value={viewport}>
        <Canvas
          {...canvasProps}
          padding={padding}
          layer={layer}
          accessibilityLabel={t('map.label')}
          onPress={onPress}
        >
          {children}
        </Canvas>
      </MapViewportContext>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { backgroundColor: colors.mapLand, flex: 1 },
  });
