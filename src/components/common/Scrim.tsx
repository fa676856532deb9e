import type { ReactElement } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../../styles/theme';

interface ScrimProps {
  opacity: Animated.Value;
  onPress: () => void;
}

/** Dims what is behind a sheet or dialog. Screen readers dismiss through the escape gesture. */
export function Scrim({ opacity, onPress }: ScrimProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.scrim, opacity },
      ]}
    >
      <Pressable
        accessible={false}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
