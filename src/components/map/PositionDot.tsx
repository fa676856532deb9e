import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import type { LatLng } from '../../domain/geometry/types';
import { radii } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { Halo } from './Halo';
import { CENTER_ANCHOR, zIndexes } from './mapConstants';

interface PositionDotProps {
  position: LatLng;
  color: string;
  accessibilityLabel?: string;
  /** A pressable dot is drawn beneath the pins, so that it does not take their gestures. */
  onPress?: () => void;
}

export function PositionDot({
  position,
  color,
  accessibilityLabel,
  onPress,
}: PositionDotProps): ReactElement {
  const { Marker } = useRuntime().mapRenderer;
  const borderColor = useTheme().colors.routeCasing;
  return (
    <Marker
      position={position}
      anchor={CENTER_ANCHOR}
      zIndex={onPress ? zIndexes.pressableDot : zIndexes.positionDot}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      appearanceKey={`${color} ${borderColor}`}
    >
      <View style={styles.container}>
        <Halo color={color} />
        <View style={[styles.dot, { backgroundColor: color, borderColor }]} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  container: { padding: 8 },
  dot: { borderRadius: radii.pill, borderWidth: 3, height: 18, width: 18 },
});
