import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/metrics';
import { getFloatingSurface } from '../../styles/surfaces';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { Scrim } from './Scrim';
import { useBackPress } from './useBackPress';
import { usePresence } from './usePresence';

/** A question before a destructive action. `message` names what is lost. */
export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

interface ConfirmDialogProps extends Confirmation {
  isOpen: boolean;
  onClose: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { isMounted, progress } = usePresence(isOpen);
  useBackPress(isOpen, onClose);

  function handleConfirm(): void {
    // A second press during the exit animation must not repeat the action.
    if (isOpen) {
      onClose();
      onConfirm();
    }
  }

  if (!isMounted) {
    return null;
  }
  return (
    <View
      aria-modal={isOpen}
      onAccessibilityEscape={onClose}
      style={styles.overlay}
    >
      <Scrim opacity={progress} onPress={onClose} />
      <Animated.View
        role="alertdialog"
        aria-label={title}
        style={[styles.dialog, { opacity: progress }]}
      >
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="mutedText" align="center" style={styles.message}>
          {message}
        </AppText>
        <Button
          variant="destructive"
          label={confirmLabel}
          onPress={handleConfirm}
          style={styles.confirmButton}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onClose}
        />
      </Animated.View>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    overlay: {
      alignItems: 'center',
      inset: 0,
      justifyContent: 'center',
      padding: spacing.xl,
      position: 'absolute',
    },
    dialog: {
      ...getFloatingSurface(theme),
      borderRadius: radii.sheet,
      gap: spacing.sm,
      maxWidth: 340,
      padding: spacing.xl,
      width: '100%',
    },
    message: { marginBottom: spacing.md },
    confirmButton: { backgroundColor: theme.colors.errorSurface },
  });
