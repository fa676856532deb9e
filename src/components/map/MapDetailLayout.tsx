import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Layers from 'lucide-react-native/icons/layers';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LatLng } from '../../domain/geometry/types';
import type { MapLayer } from '../../services/MapRenderer';
import {
  MIN_TOUCH_SIZE,
  radii,
  SCREEN_MARGIN,
  spacing,
} from '../../styles/metrics';
import { getShadow } from '../../styles/surfaces';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { IconButton } from '../common/IconButton';
import { SheetBackground } from '../common/SheetBackground';
import { useBackPress } from '../common/useBackPress';
import { AppMap } from './AppMap';
import { MapLayerSheet } from './MapLayerSheet';
import type { AppMapCamera } from './useMapCamera';

/** The map continues beneath the panel's rounded corners. */
const PANEL_OVERLAP = radii.sheet;
const TOOLBAR_HEIGHT = spacing.sm + MIN_TOUCH_SIZE;

interface MapDetailLayoutProps {
  fitPositions: readonly LatLng[];
  /** Lines and markers. */
  mapContent: ReactNode;
  /** Floats in the map's bottom right corner. */
  legend?: ReactNode;
  /** Floating icon buttons after the expand button. */
  actions?: ReactNode;
  onBack: () => void;
  /** The screen's scroll container. The map stays in view above it. */
  children: ReactNode;
}

export function MapDetailLayout({
  fitPositions,
  mapContent,
  legend,
  actions,
  onBack,
  children,
}: MapDetailLayoutProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<AppMapCamera>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [layer, setLayer] = useState<MapLayer>('standard');
  const [isLayerSheetOpen, setIsLayerSheetOpen] = useState(false);
  const [legendHeight, setLegendHeight] = useState(0);
  const mapInsets = {
    ...insets,
    bottom: isExpanded ? insets.bottom : PANEL_OVERLAP,
  };

  function toggleExpansion(): void {
    setIsExpanded(!isExpanded);
    cameraRef.current?.fitPositions(fitPositions);
  }
  useBackPress(isExpanded, toggleExpansion);

  return (
    <View style={styles.screen}>
      <SheetBackground isCovered={isLayerSheetOpen}>
        <View style={isExpanded ? styles.expandedMap : styles.collapsedMap}>
          <AppMap
            cameraRef={cameraRef}
            fitPositions={fitPositions}
            layer={layer}
            padding={{
              ...mapInsets,
              top: mapInsets.top + TOOLBAR_HEIGHT,
              bottom: mapInsets.bottom + legendHeight,
            }}
          >
            {mapContent}
          </AppMap>
          <View style={[styles.controls, mapInsets]}>
            <MapToolbar
              isExpanded={isExpanded}
              actions={actions}
              onBack={isExpanded ? toggleExpansion : onBack}
              onToggleExpansion={toggleExpansion}
              onOpenLayers={() => setIsLayerSheetOpen(true)}
            />
            <View
              onLayout={event =>
                setLegendHeight(event.nativeEvent.layout.height)
              }
              style={styles.legend}
            >
              {legend}
            </View>
          </View>
        </View>
        <View style={[styles.panel, isExpanded && styles.hiddenPanel]}>
          {children}
        </View>
      </SheetBackground>
      <MapLayerSheet
        isOpen={isLayerSheetOpen}
        layer={layer}
        onChange={setLayer}
        onClose={() => setIsLayerSheetOpen(false)}
      />
    </View>
  );
}

interface MapToolbarProps {
  isExpanded: boolean;
  actions: ReactNode;
  onBack: () => void;
  onToggleExpansion: () => void;
  onOpenLayers: () => void;
}

function MapToolbar({
  isExpanded,
  actions,
  onBack,
  onToggleExpansion,
  onOpenLayers,
}: MapToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.buttonRow}>
      <IconButton
        isFloating
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={onBack}
      />
      <View style={styles.buttonRow}>
        {isExpanded && (
          <IconButton
            isFloating
            icon={Layers}
            label={t('map.layers')}
            onPress={onOpenLayers}
          />
        )}
        <IconButton
          isFloating
          icon={isExpanded ? Minimize2 : Maximize2}
          label={t(isExpanded ? 'map.collapse' : 'map.expand')}
          onPress={onToggleExpansion}
        />
        {!isExpanded && actions}
      </View>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    screen: { backgroundColor: theme.colors.background, flex: 1 },
    collapsedMap: { height: '46%' },
    expandedMap: { flex: 1 },
    controls: {
      justifyContent: 'space-between',
      paddingHorizontal: SCREEN_MARGIN,
      paddingVertical: spacing.sm,
      pointerEvents: 'box-none',
      position: 'absolute',
    },
    buttonRow: {
      flexDirection: 'row',
      gap: spacing.sm,
      justifyContent: 'space-between',
      pointerEvents: 'box-none',
    },
    legend: { alignSelf: 'flex-end' },
    panel: {
      ...getShadow(theme),
      backgroundColor: theme.colors.background,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      flex: 1,
      marginTop: -PANEL_OVERLAP,
      overflow: 'hidden',
    },
    hiddenPanel: { display: 'none' },
  });
