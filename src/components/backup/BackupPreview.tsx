import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { formatLocalTime } from '../../i18n/dateFormats';
import type { BackupSummary } from '../../lib/backup/readBackup';
import { getDeviceLocalTime } from '../../lib/getDeviceLocalTime';
import { spacing } from '../../styles/metrics';
import { Button } from '../common/Button';
import { Divider } from '../common/Divider';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';
import { describeRecordCounts } from './describeRecordCounts';

interface BackupPreviewProps {
  summary: BackupSummary;
  onRestore: () => void;
  onCancel: () => void;
}

export function BackupPreview({
  summary,
  onRestore,
  onCancel,
}: BackupPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const date = formatLocalTime(
    getDeviceLocalTime(clock, Date.parse(summary.createdAt)),
    'dayMonthYear',
  );
  return (
    <View>
      <Divider />
      <ListRow
        leading={<IconDisc icon={FileCheck} tone="neutral" />}
        title={t('backup.restore.summary', { date })}
        subtitle={describeRecordCounts(t, summary)}
      />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
          style={styles.button}
        />
        <Button
          variant="inverse"
          label={t('backup.restore.start')}
          onPress={onRestore}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
