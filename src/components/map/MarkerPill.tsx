import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/metrics';
import { getFloatingSurface } from '../../styles/surfaces';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../common/AppText';

/** The tip of the pointer. */
export const MARKER_PILL_ANCHOR = { x: 0.5, y: 1 };
const POINTER_SIZE = 10;
const MAX_LABEL_WIDTH = 120;

interface MarkerPillProps {
  emoji: string | null;
  label: string | null;
  isSelected: boolean;
}

export function MarkerPill({
  emoji,
  label,
  isSelected,
}: MarkerPillProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.container}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        <AppText variant="caption" allowFontScaling={false}>
          {emoji}
        </AppText>
        {Boolean(label) && (
          <AppText
            variant="badge"
            color={isSelected ? 'onPrimary' : 'text'}
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
      </View>
      <View style={[styles.pointer, isSelected && styles.selected]} />
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    // A marker is clipped to its view, so the padding leaves room for the shadow.
    container: { alignItems: 'center', padding: spacing.sm, paddingBottom: 2 },
    pill: {
      ...getFloatingSurface(theme),
      alignItems: 'center',
      borderRadius: radii.pill,
      flexDirection: 'row',
      gap: spacing.xs,
      height: 28,
      paddingHorizontal: spacing.sm,
    },
    label: { maxWidth: MAX_LABEL_WIDTH },
    pointer: {
      backgroundColor: theme.colors.surface,
      height: POINTER_SIZE,
      marginTop: -POINTER_SIZE / 2 - 1,
      transform: [{ rotate: '45deg' }],
      width: POINTER_SIZE,
    },
    selected: {
      backgroundColor: theme.colors.primary,
      borderColor: theme.colors.primary,
    },
  });
