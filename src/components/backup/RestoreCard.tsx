import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useBackupRestore,
  type RestoreState,
} from '../../hooks/backup/useBackupRestore';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { BackupCard } from './BackupCard';
import { BackupPreview } from './BackupPreview';
import { describeRecordCounts } from './describeRecordCounts';
import { ProgressRow } from './ProgressRow';

export function RestoreCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <BackupCard
      icon={ArchiveRestore}
      title={t('backup.restore.title')}
      subtitle={t('backup.restore.subtitle')}
      message={t('backup.restore.message')}
    >
      <RestoreControls />
    </BackupCard>
  );
}

function RestoreControls(): ReactElement {
  const { t } = useTranslation();
  const { state, progress, pickBackup, startRestore, dismissBackup } =
    useBackupRestore();

  if (progress.fraction !== null) {
    const label = t(
      state.status === 'validated'
        ? 'backup.restore.progress'
        : 'backup.restore.checking',
    );
    return (
      <ProgressRow
        label={label}
        fraction={progress.fraction}
        onCancel={progress.cancelTask}
      />
    );
  }
  if (state.status === 'validated') {
    return (
      <BackupPreview
        summary={state.summary}
        onRestore={() => startRestore(state.uri)}
        onCancel={dismissBackup}
      />
    );
  }
  return (
    <>
      <OutcomeBanner state={state} />
      <Button
        variant="secondary"
        icon={FolderOpen}
        label={t('backup.restore.choose')}
        onPress={pickBackup}
      />
    </>
  );
}

function OutcomeBanner({
  state,
}: {
  state: RestoreState;
}): ReactElement | null {
  const { t } = useTranslation();
  if (state.status === 'refused') {
    return (
      <Banner
        icon={TriangleAlert}
        tone="error"
        message={t(`backup.restore.refusals.${state.reason}`)}
      />
    );
  }
  if (state.status !== 'restored') {
    return null;
  }
  const message =
    state.counts.routeCount + state.counts.sessionCount > 0
      ? t('backup.restore.done', {
          counts: describeRecordCounts(t, state.counts),
        })
      : t('backup.restore.unchanged');
  return <Banner icon={CircleCheck} tone="accent" message={message} />;
}
