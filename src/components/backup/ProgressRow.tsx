import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { TextButton } from '../common/TextButton';

interface ProgressRowProps {
  label: string;
  fraction: number;
  onCancel: () => void;
}

/** Replaces a button, at the same height, while its task runs. */
export function ProgressRow({
  label,
  fraction,
  onCancel,
}: ProgressRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="captionStrong">{label}</AppText>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      <TextButton label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.lg,
    minHeight: BUTTON_HEIGHT,
  },
  progress: { flex: 1, gap: spacing.sm },
});
