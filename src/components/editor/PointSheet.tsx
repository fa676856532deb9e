import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import type { LatLng } from '../../domain/geometry/types';
import { usePointActions } from '../../hooks/usePointActions';
import type { PointEdit, PointSheetState } from '../../hooks/usePointSheet';
import { SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';
import { EmojiCatalog } from './EmojiCatalog';
import { PointFields } from './PointFields';
import { usePointSubmission } from './usePointSubmission';

interface PointSheetProps {
  sheet: PointSheetState;
  edit: PointEdit;
  onInsertAfter: (pointId: string) => void;
  /** Called when typed coordinates have moved the point. */
  onRelocate: (position: LatLng) => void;
  onHeightChange: (height: number) => void;
}

/** Edits a point, or completes a new marker. The map stays undimmed and previews the result. */
export function PointSheet({
  sheet: { isOpen, updateForm, closeSheet },
  edit,
  onInsertAfter,
  onRelocate,
  onHeightChange,
}: PointSheetProps): ReactElement {
  const { t } = useTranslation();
  const { deletePoint } = usePointActions();
  const { isNewMarker, hasCoordinateError, submitForm, cancelForm } =
    usePointSubmission(edit, { onClose: closeSheet, onRelocate });
  const [isCatalogOpen, setIsCatalogOpen] = useState(false);
  const { point, form } = edit;

  function toggleCatalog(shouldOpen: boolean): void {
    Keyboard.dismiss();
    setIsCatalogOpen(shouldOpen);
  }

  function handleCatalogSelect(emoji: string): void {
    updateForm({ emoji });
    toggleCatalog(false);
  }

  function handleInsertAfter(): void {
    if (submitForm()) {
      onInsertAfter(point.id);
    }
  }

  function handleDelete(): void {
    closeSheet();
    deletePoint(point.id);
  }

  return (
    <>
      {isOpen && (
        <Pressable
          aria-hidden
          accessible={false}
          onPress={cancelForm}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Sheet
        isOpen={isOpen && !isCatalogOpen}
        isModal={false}
        title={t(isNewMarker ? 'editor.point.newMarker' : 'editor.point.edit')}
        onClose={cancelForm}
        onHeightChange={onHeightChange}
        actions={
          <>
            {form.kind === 'marker' && (
              <TextButton
                label={t('editor.emoji.all')}
                onPress={() => toggleCatalog(true)}
              />
            )}
            {!isNewMarker && (
              <IconButton
                icon={Trash}
                label={t('editor.point.delete')}
                onPress={handleDelete}
              />
            )}
          </>
        }
      >
        <PointFields
          form={form}
          isNewMarker={isNewMarker}
          hasCoordinateError={hasCoordinateError}
          onChange={updateForm}
        />
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={t(
              isNewMarker ? 'common.cancel' : 'editor.point.insertAfter',
            )}
            onPress={isNewMarker ? cancelForm : handleInsertAfter}
            style={styles.button}
          />
          <Button
            label={t(isNewMarker ? 'editor.point.addMarker' : 'common.done')}
            onPress={submitForm}
            style={styles.button}
          />
        </View>
      </Sheet>
      <Sheet
        isOpen={isCatalogOpen}
        title={t('editor.emoji.all')}
        height="100%"
        onClose={() => toggleCatalog(false)}
        actions={
          <TextButton
            label={t('common.back')}
            onPress={() => toggleCatalog(false)}
          />
        }
      >
        <EmojiCatalog
          selectedEmoji={form.emoji}
          onSelect={handleCatalogSelect}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.lg,
  },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
