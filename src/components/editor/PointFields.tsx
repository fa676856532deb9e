import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { PointForm } from '../../domain/routes/pointForm';
import { MAX_POINT_LABEL_LENGTH } from '../../domain/routes/types';
import { SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { TextField } from '../common/TextField';
import { FavoriteEmojiGrid } from './FavoriteEmojiGrid';
import { PointKindControl } from './PointKindControl';

interface PointFieldsProps {
  form: PointForm;
  /** A new marker has only an emoji and a label to choose. */
  isNewMarker: boolean;
  hasCoordinateError: boolean;
  onChange: (changes: Partial<PointForm>) => void;
}

export function PointFields({
  form,
  isNewMarker,
  hasCoordinateError,
  onChange,
}: PointFieldsProps): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const isTypingRef = useRef(false);

  function handleFocusChange(isFocused: boolean): void {
    isTypingRef.current = isFocused;
  }

  // The text fields come last, so this keeps them in view when the keyboard shrinks the sheet.
  function revealTextFields(): void {
    if (isTypingRef.current || hasCoordinateError) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={revealTextFields}
      onContentSizeChange={revealTextFields}
      contentContainerStyle={styles.fields}
    >
      {!isNewMarker && (
        <PointKindControl
          label={t('editor.point.kind')}
          value={form.kind}
          onChange={kind => onChange({ kind })}
        />
      )}
      {form.kind === 'marker' && (
        <FavoriteEmojiGrid
          selectedEmoji={form.emoji}
          onSelect={emoji => onChange({ emoji })}
        />
      )}
      <TextField
        label={t('editor.point.label')}
        maxLength={MAX_POINT_LABEL_LENGTH}
        value={form.label}
        onChangeText={label => onChange({ label })}
        onFocusChange={handleFocusChange}
      />
      {!isNewMarker && (
        <TextField
          label={t('editor.point.coordinates')}
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          errorMessage={
            hasCoordinateError ? t('editor.point.invalidCoordinates') : null
          }
          value={form.coordinateText}
          onChangeText={coordinateText => onChange({ coordinateText })}
          onFocusChange={handleFocusChange}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fields: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
  },
});
