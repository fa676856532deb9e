import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FAVORITE_EMOJIS } from '../../domain/routes/markerEmojis';
import { EMOJI_CELL_PADDING, EmojiCell } from './EmojiCell';

interface FavoriteEmojiGridProps {
  /** Takes the last cell when it is not a favorite. */
  selectedEmoji: string;
  onSelect: (emoji: string) => void;
}

export function FavoriteEmojiGrid({
  selectedEmoji,
  onSelect,
}: FavoriteEmojiGridProps): ReactElement {
  const { t } = useTranslation();
  const emojis = FAVORITE_EMOJIS.includes(selectedEmoji)
    ? FAVORITE_EMOJIS
    : [...FAVORITE_EMOJIS.slice(0, -1), selectedEmoji];
  return (
    <View
      role="radiogroup"
      aria-label={t('editor.emoji.favorites')}
      style={styles.grid}
    >
      {emojis.map(emoji => (
        <EmojiCell
          key={emoji}
          emoji={emoji}
          isSelected={emoji === selectedEmoji}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -EMOJI_CELL_PADDING },
});
