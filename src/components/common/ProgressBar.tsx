import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../styles/metrics';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({
  label,
  fraction,
}: ProgressBarProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      backgroundColor: colors.border,
      borderRadius: radii.pill,
      height: 6,
      overflow: 'hidden',
    },
    fill: {
      backgroundColor: colors.routeLine,
      borderRadius: radii.pill,
      height: '100%',
    },
  });
