import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/metrics';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../common/AppText';
import { PressableSurface } from '../common/PressableSurface';

export const EMOJI_COLUMN_COUNT = 6;
/** Half the gap between two cells. A grid offsets it, so that its edges meet the screen margin. */
export const EMOJI_CELL_PADDING = spacing.xs;

interface EmojiCellProps {
  emoji: string;
  isSelected: boolean;
  onSelect: (emoji: string) => void;
}

/** It needs no label: screen readers name an emoji in the user's language. */
export const EmojiCell = memo(function EmojiCellView({
  emoji,
  isSelected,
  onSelect,
}: EmojiCellProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <PressableSurface
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(emoji)}
      style={styles.cell}
    >
      <View style={[styles.tile, isSelected && styles.selectedTile]}>
        <AppText allowFontScaling={false} style={styles.emoji}>
          {emoji}
        </AppText>
      </View>
    </PressableSurface>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // Just under a sixth, so that rounding never wraps the last column.
    cell: { padding: EMOJI_CELL_PADDING, width: '16.66%' },
    tile: {
      alignItems: 'center',
      backgroundColor: colors.inputBackground,
      borderColor: colors.inputBackground,
      borderRadius: radii.input,
      borderWidth: 2,
      height: 48,
      justifyContent: 'center',
    },
    selectedTile: {
      backgroundColor: colors.accentSurface,
      borderColor: colors.accentText,
    },
    emoji: { fontSize: 24, lineHeight: 32 },
  });
