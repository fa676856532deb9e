import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useRecordCounts } from '../../hooks/backup/useRecordCounts';
import { useTaskProgress } from '../../hooks/backup/useTaskProgress';
import { useWriteMutation } from '../../hooks/common/useWriteMutation';
import { exportBackup } from '../../lib/backup/exportBackup';
import { Button } from '../common/Button';
import { useShowToast } from '../common/ToastProvider';
import { BackupCard } from './BackupCard';
import { describeRecordCounts } from './describeRecordCounts';
import { ProgressRow } from './ProgressRow';

export function ExportCard(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const counts = useRecordCounts();
  const { fraction, runTask, cancelTask } = useTaskProgress();
  const { mutate: startExport } = useWriteMutation({
    operationName: 'Backup',
    mutationFn: () => runTask(controls => exportBackup(runtime, controls)),
    onSuccess: outcome => {
      if (outcome === 'shared') {
        showToast({ kind: 'success', message: t('backup.export.done') });
      }
    },
  });

  return (
    <BackupCard
      icon={Archive}
      title={t('backup.export.title')}
      subtitle={counts ? describeRecordCounts(t, counts) : t('common.loading')}
      message={t('backup.export.message')}
    >
      {fraction === null ? (
        <Button
          icon={Share}
          label={t('backup.export.start')}
          onPress={startExport}
        />
      ) : (
        <ProgressRow
          label={t('backup.export.progress')}
          fraction={fraction}
          onCancel={cancelTask}
        />
      )}
    </BackupCard>
  );
}
