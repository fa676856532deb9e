import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import {
  EMOJI_GROUPS,
  searchEmojis,
  type EmojiGroup,
} from '../../domain/routes/markerEmojis';
import { useEmojiCatalog } from '../../hooks/editor/useEmojiCatalog';
import { SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { Chip } from '../common/Chip';
import { LoadFailedState } from '../common/LoadFailedState';
import { LoadingState } from '../common/LoadingState';
import { MessageState } from '../common/MessageState';
import { SearchField } from '../common/SearchField';
import { EMOJI_CELL_PADDING, EMOJI_COLUMN_COUNT, EmojiCell } from './EmojiCell';

interface EmojiCatalogProps {
  selectedEmoji: string;
  onSelect: (emoji: string) => void;
}

/** Every emoji, by group or by search. */
export function EmojiCatalog(props: EmojiCatalogProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [group, setGroup] = useState<EmojiGroup>(EMOJI_GROUPS[0]);
  const query = searchText.trim();

  return (
    <>
      <SearchField
        label={t('editor.emoji.search')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.searchField}
      />
      {query === '' && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.groupBar}
          contentContainerStyle={styles.groups}
        >
          {EMOJI_GROUPS.map(option => (
            <Chip
              key={option}
              role="radio"
              label={t(`editor.emoji.groups.${option}`)}
              isSelected={option === group}
              onPress={() => setGroup(option)}
            />
          ))}
        </ScrollView>
      )}
      <EmojiResults {...props} group={group} query={query} />
    </>
  );
}

interface EmojiResultsProps extends EmojiCatalogProps {
  /** Applies while `query` is empty. */
  group: EmojiGroup;
  query: string;
}

function EmojiResults({
  group,
  query,
  selectedEmoji,
  onSelect,
}: EmojiResultsProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useEmojiCatalog();
  if (catalog.isPending) {
    return <LoadingState />;
  }
  if (catalog.isError) {
    return <LoadFailedState onRetry={() => void catalog.refetch()} />;
  }
  const entries =
    query === ''
      ? catalog.data.filter(entry => entry.group === group)
      : searchEmojis(catalog.data, query);
  if (entries.length === 0) {
    return (
      <MessageState
        icon={SearchX}
        title={t('editor.emoji.noMatch.title')}
        message={t('editor.emoji.noMatch.message')}
      />
    );
  }
  return (
    <FlatList
      // A new key resets the scroll position.
      key={query || group}
      data={entries}
      numColumns={EMOJI_COLUMN_COUNT}
      windowSize={5}
      keyExtractor={entry => entry.emoji}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grid}
      renderItem={({ item: { emoji } }) => (
        <EmojiCell
          emoji={emoji}
          isSelected={emoji === selectedEmoji}
          onSelect={onSelect}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  searchField: { marginBottom: spacing.sm, marginHorizontal: SCREEN_MARGIN },
  groupBar: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.xs },
  groups: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
  grid: { paddingHorizontal: SCREEN_MARGIN - EMOJI_CELL_PADDING },
});
