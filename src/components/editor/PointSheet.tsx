import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import type { LatLng } from '../../domain/geometry/types';
import type {
  PointEdit,
  PointSheetState,
} from '../../hooks/editor/usePointSheet';
import { SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';
import { EmojiSheet } from './EmojiSheet';
import { PointFields } from './PointFields';
import {
  usePointSubmission,
  type PointSubmission,
} from '../../hooks/editor/usePointSubmission';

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
  onHeightChange,
  ...handlers
}: PointSheetProps): ReactElement {
  const { t } = useTranslation();
  const submission = usePointSubmission(edit, {
    ...handlers,
    onClose: closeSheet,
  });
  const { isNewMarker, cancelForm } = submission;
  const [isCatalogOpen, setIsCatalogOpen] = useState(false);

  function setCatalogVisibility(isVisible: boolean): void {
    Keyboard.dismiss();
    setIsCatalogOpen(isVisible);
  }

  return (
    <>
      {isOpen && <TransparentScrim onPress={cancelForm} />}
      <Sheet
        isOpen={isOpen && !isCatalogOpen}
        isModal={false}
        title={t(isNewMarker ? 'editor.point.newMarker' : 'editor.point.edit')}
        onClose={cancelForm}
        onHeightChange={onHeightChange}
        actions={
          <>
            {edit.form.kind === 'marker' && (
              <TextButton
                label={t('editor.emoji.all')}
                onPress={() => setCatalogVisibility(true)}
              />
            )}
            {!isNewMarker && (
              <IconButton
                icon={Trash}
                label={t('editor.point.delete')}
                onPress={submission.deleteOpenPoint}
              />
            )}
          </>
        }
      >
        <PointFields
          form={edit.form}
          isNewMarker={isNewMarker}
          hasCoordinateError={submission.hasCoordinateError}
          onChange={updateForm}
        />
        <SubmitButtons {...submission} />
      </Sheet>
      <EmojiSheet
        isOpen={isCatalogOpen}
        selectedEmoji={edit.form.emoji}
        onSelect={emoji => updateForm({ emoji })}
        onClose={() => setCatalogVisibility(false)}
      />
    </>
  );
}

/** Blocks Save and the map, which would otherwise act without the form's changes. */
function TransparentScrim({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    />
  );
}

function SubmitButtons({
  isNewMarker,
  submitForm,
  submitAndInsert,
  cancelForm,
}: PointSubmission): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        label={t(isNewMarker ? 'common.cancel' : 'editor.point.insertAfter')}
        onPress={isNewMarker ? cancelForm : submitAndInsert}
        style={styles.button}
      />
      <Button
        label={t(isNewMarker ? 'editor.point.addMarker' : 'common.done')}
        onPress={submitForm}
        style={styles.button}
      />
    </View>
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
