import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { radii, TRANSITION_DURATION_MS } from '../../styles/metrics';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { ListRow } from '../common/ListRow';
import { PressableSurface } from '../common/PressableSurface';
import { useIsMotionReduced } from '../common/ReducedMotionProvider';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A setting whose whole row is the switch's touch target. */
export function SwitchRow({
  title,
  subtitle,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  return (
    <PressableSurface
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={subtitle}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={<SwitchTrack isOn={isOn} />}
      />
    </PressableSurface>
  );
}

function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useIsMotionReduced();
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, thumbOffset, translateX]);

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      backgroundColor: colors.plannedLine,
      borderRadius: radii.pill,
      padding: TRACK_PADDING,
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    },
    activeTrack: { backgroundColor: colors.switchTrack },
    thumb: {
      backgroundColor: colors.switchThumb,
      borderRadius: radii.pill,
      height: THUMB_SIZE,
      width: THUMB_SIZE,
    },
  });
