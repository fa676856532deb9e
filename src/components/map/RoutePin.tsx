import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import type { LatLng } from '../../domain/geometry/types';
import type { PointRole } from '../../domain/routes/pointRoles';
import type { DraftPoint } from '../../domain/routes/types';
import { getPointTitle } from '../../i18n/pointTitles';
import { MIN_TOUCH_SIZE } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { Halo } from './Halo';
import { CENTER_ANCHOR, zIndexes } from './mapConstants';
import { useMarkerImages } from './useMarkerImages';
import { MARKER_PILL_ANCHOR, MarkerPill } from './MarkerPill';
import { PointGlyph } from './PointGlyph';

export interface RoutePinHandlers {
  onPress?: (pointId: string) => void;
  onDrag?: (pointId: string, position: LatLng) => void;
  onDragEnd?: (pointId: string, position: LatLng) => void;
  /** Needs `onDragEnd`, because a long press is a drag without movement. */
  onLongPress?: (pointId: string) => void;
}

/** The role is spread into primitive props, so that `memo` compares it by value. */
type RoutePinProps = PointRole &
  RoutePinHandlers & {
    point: DraftPoint;
    isSelected: boolean;
    isLabelVisible: boolean;
    /** Draws a checkpoint as a dot. */
    isCrowded: boolean;
  };

export const RoutePin = memo(
  ({
    point,
    isSelected,
    isLabelVisible,
    isCrowded,
    onPress,
    onDrag,
    onDragEnd,
    onLongPress,
    ...role
  }: RoutePinProps): ReactElement => {
    const { t } = useTranslation();
    const { Marker } = useRuntime().mapRenderer;
    const { colors, isDark } = useTheme();
    const images = useMarkerImages();
    const { id, emoji, label } = point;
    const visibleLabel = isLabelVisible ? label : null;
    const markerProps = {
      position: point,
      anchor: role.type === 'marker' ? MARKER_PILL_ANCHOR : CENTER_ANCHOR,
      zIndex: zIndexes[isSelected ? 'selectedPin' : role.type],
      accessibilityLabel: getPointTitle(t, label, role),
      onPress: onPress && (() => onPress(id)),
      onDrag: onDrag && ((position: LatLng) => onDrag(id, position)),
      onDragEnd: onDragEnd && ((position: LatLng) => onDragEnd(id, position)),
      onLongPress: onLongPress && (() => onLongPress(id)),
    };

    if ((role.type === 'waypoint' || isCrowded) && !isSelected) {
      return <Marker {...markerProps} image={images.waypoint} />;
    }
    return (
      <Marker
        {...markerProps}
        appearanceKey={JSON.stringify([
          role,
          emoji,
          visibleLabel,
          isSelected,
          isDark,
        ])}
      >
        {role.type === 'marker' ? (
          <MarkerPill
            emoji={emoji}
            label={visibleLabel}
            isSelected={isSelected}
          />
        ) : (
          <View style={styles.touchArea}>
            {isSelected && <Halo color={colors.routeLine} />}
            <PointGlyph role={role} emoji={emoji} />
          </View>
        )}
      </Marker>
    );
  },
);

const styles = StyleSheet.create({
  touchArea: {
    alignItems: 'center',
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
});
