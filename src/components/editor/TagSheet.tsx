import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRouteDraft } from '../../context/RouteDraftContext';
import { suggestTags } from '../../domain/routes/tagSuggestions';
import { hasTag, normalizeTags } from '../../domain/routes/tags';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '../../domain/routes/types';
import { useTags } from '../../hooks/routes/useTags';
import { SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Chip } from '../common/Chip';
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';
import { TextField } from '../common/TextField';

interface TagSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function TagSheet({ isOpen, onClose }: TagSheetProps): ReactElement {
  const { t } = useTranslation();
  const tags = useRouteDraft(state => state.tags);
  const setTags = useRouteDraft(state => state.setTags);
  const [text, setText] = useState('');
  const isFull = tags.length >= MAX_TAG_COUNT;

  function addTag(tag: string): void {
    setTags(normalizeTags([...tags, tag]));
    setText('');
  }

  // Closing adds the typed tag, so that it is not lost.
  function handleClose(): void {
    addTag(text);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('editor.tags.title')}
      onClose={handleClose}
      actions={
        <Chip isSelected label={t('common.done')} onPress={handleClose} />
      }
    >
      {isFull ? (
        <Banner
          icon={Info}
          tone="neutral"
          message={t('editor.tags.limit', { maxTagCount: MAX_TAG_COUNT })}
          style={styles.limit}
        />
      ) : (
        <TagField
          tags={tags}
          text={text}
          onChangeText={setText}
          onAdd={addTag}
        />
      )}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.sections}
      >
        <CurrentTags tags={tags} onChange={setTags} />
        {!isFull && <SuggestedTags tags={tags} text={text} onAdd={addTag} />}
      </ScrollView>
    </Sheet>
  );
}

interface TagEntryProps {
  tags: readonly string[];
  text: string;
  onAdd: (tag: string) => void;
}

function TagField({
  tags,
  text,
  onAdd,
  onChangeText,
}: TagEntryProps & { onChangeText: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.entry}>
      <TextField
        isCompact
        label={t('editor.tags.field')}
        placeholder={t('editor.tags.field')}
        autoCapitalize="none"
        submitBehavior="submit"
        maxLength={MAX_TAG_LENGTH}
        errorMessage={hasTag(tags, text) ? t('editor.tags.duplicate') : null}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={() => onAdd(text)}
        style={styles.field}
      />
      <TextButton label={t('editor.tags.add')} onPress={() => onAdd(text)} />
    </View>
  );
}

interface CurrentTagsProps {
  tags: readonly string[];
  onChange: (tags: string[]) => void;
}

function CurrentTags({ tags, onChange }: CurrentTagsProps): ReactElement {
  const { t } = useTranslation();
  const caption = t('editor.tags.current', {
    count: tags.length,
    maxTagCount: MAX_TAG_COUNT,
  });
  return (
    <ChipSection caption={tags.length === 0 ? t('editor.tags.none') : caption}>
      {tags.map(tag => (
        <Chip
          key={tag}
          isSelected
          icon={X}
          label={tag}
          accessibilityLabel={t('editor.tags.removeTag', { tag })}
          onPress={() => onChange(tags.filter(other => other !== tag))}
        />
      ))}
    </ChipSection>
  );
}

function SuggestedTags({
  tags,
  text,
  onAdd,
}: TagEntryProps): ReactElement | null {
  const { t } = useTranslation();
  const usedTags = useTags();
  const starterTags = t('editor.tags.starterTags', { returnObjects: true });
  const suggestions = suggestTags([...usedTags, ...starterTags], tags, text);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipSection caption={t('editor.tags.suggestions')}>
      {suggestions.map(tag => (
        <Chip
          key={tag}
          icon={Plus}
          label={tag}
          accessibilityLabel={t('editor.tags.addTag', { tag })}
          onPress={() => onAdd(tag)}
        />
      ))}
    </ChipSection>
  );
}

interface ChipSectionProps {
  caption: string;
  children: ReactNode;
}

function ChipSection({ caption, children }: ChipSectionProps): ReactElement {
  return (
    <View>
      <AppText variant="caption" color="mutedText">
        {caption}
      </AppText>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  limit: { marginHorizontal: SCREEN_MARGIN },
  entry: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  field: { flex: 1 },
  sections: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.lg,
  },
  chips: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
