import MapIcon from 'lucide-react-native/icons/map';
import Mountain from 'lucide-react-native/icons/mountain';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAP_LAYERS, type MapLayer } from '../../services/MapRenderer';
import { radii, SCREEN_MARGIN, spacing } from '../../styles/metrics';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableSurface } from '../common/PressableSurface';
import { Sheet } from '../common/Sheet';

const LAYER_ICONS = {
  standard: MapIcon,
  terrain: Mountain,
  satellite: Satellite,
};

interface MapLayerSheetProps {
  isOpen: boolean;
  layer: MapLayer;
  onChange: (layer: MapLayer) => void;
  /** Also called after a layer is chosen. */
  onClose: () => void;
}

export function MapLayerSheet({
  isOpen,
  layer,
  onChange,
  onClose,
}: MapLayerSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <Sheet isOpen={isOpen} title={t('map.layers')} onClose={onClose}>
      <View role="radiogroup" style={styles.options}>
        {MAP_LAYERS.map(option => {
          const isSelected = option === layer;
          const color = isSelected ? 'accentText' : 'text';
          return (
            <PressableSurface
              key={option}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                onChange(option);
                onClose();
              }}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Icon icon={LAYER_ICONS[option]} color={color} size={28} />
              <AppText variant="captionStrong" color={color} numberOfLines={1}>
                {t(`map.layerNames.${option}`)}
              </AppText>
            </PressableSurface>
          );
        })}
      </View>
    </Sheet>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    options: {
      flexDirection: 'row',
      gap: spacing.sm,
      paddingHorizontal: SCREEN_MARGIN,
      paddingVertical: spacing.sm,
    },
    option: {
      alignItems: 'center',
      backgroundColor: colors.inputBackground,
      borderColor: colors.inputBackground,
      borderRadius: radii.card,
      borderWidth: 2,
      flex: 1,
      gap: spacing.sm,
      paddingVertical: spacing.lg,
    },
    selectedOption: {
      backgroundColor: colors.accentSurface,
      borderColor: colors.accentText,
    },
  });
