import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestConfirmation } from '../../components/common/ConfirmationProvider';
import { useRuntime } from '../../context/RuntimeContext';
import { useSettingsStore } from '../../context/SettingsContext';
import {
  BackupError,
  type BackupErrorReason,
} from '../../domain/backup/BackupError';
import type { RecordCounts } from '../../domain/backup/backupFormat';
import { inspectBackup, type BackupSummary } from '../../lib/backup/readBackup';
import { restoreBackup } from '../../lib/backup/restoreBackup';
import { useTaskProgress, type TaskProgress } from './useTaskProgress';
import { useWriteMutation } from '../common/useWriteMutation';

export type RestoreState =
  | { status: 'idle' }
  | { status: 'refused'; reason: BackupErrorReason | 'unreadable' }
  | { status: 'validated'; uri: string; summary: BackupSummary }
  | { status: 'restored'; counts: RecordCounts };

interface BackupRestore {
  state: RestoreState;
  progress: TaskProgress;
  pickBackup: () => void;
  startRestore: (uri: string) => void;
  dismissBackup: () => void;
}

/** A picked file is validated first, and restored once the user has seen what it holds. */
export function useBackupRestore(): BackupRestore {
  const runtime = useRuntime();
  const replaceSettings = useSettingsStore(store => store.replaceSettings);
  const progress = useTaskProgress();
  const [state, setState] = useState<RestoreState>({ status: 'idle' });

  async function pickAndValidate(): Promise<void> {
    const document = await runtime.documentSource.pickDocument();
    if (document === null) {
      return;
    }
    const { uri } = document;
    setState({ status: 'idle' });
    const summary = await progress.runTask(controls =>
      inspectBackup(runtime.fileSystem, uri, controls),
    );
    if (summary !== null) {
      setState({ status: 'validated', uri, summary });
    }
  }

  function handleRefusal(error: unknown): void {
    runtime.diagnostics.logEvent('Backup refused', error);
    setState({
      status: 'refused',
      reason: error instanceof BackupError ? error.reason : 'unreadable',
    });
  }

  const restore = useWriteMutation({
    operationName: 'Restore',
    mutationFn: (uri: string) =>
      progress.runTask(controls => restoreBackup(runtime, uri, controls)),
    onSuccess: result => {
      if (result !== null) {
        replaceSettings(result.settings);
        setState({ status: 'restored', counts: result });
      }
    },
  });
  useStopConfirmation(restore.isPending);

  return {
    state,
    progress,
    pickBackup: () => void pickAndValidate().catch(handleRefusal),
    startRestore: restore.mutate,
    dismissBackup: () => setState({ status: 'idle' }),
  };
}

/** Leaving the screen cancels a restore and rolls it back, so the user is asked first. */
function useStopConfirmation(isRestoring: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useRequestConfirmation();
  usePreventRemove(isRestoring, ({ data }) =>
    requestConfirmation({
      title: t('backup.restore.confirmStop.title'),
      message: t('backup.restore.confirmStop.message'),
      confirmLabel: t('backup.restore.confirmStop.confirm'),
      cancelLabel: t('backup.restore.confirmStop.cancel'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
