import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRequestConfirmation } from '../../components/common/ConfirmationProvider';
import { useShowToast } from '../../components/common/ToastProvider';
import { useRuntime } from '../../context/RuntimeContext';
import { getStartTime } from '../../domain/sessions/sessionTimes';
import type { Session } from '../../domain/sessions/types';
import { formatLocalTime } from '../../i18n/dateFormats';
import { exportSession } from '../../lib/gpx/exportSession';
import { deleteSession } from '../../lib/sessions/deleteSession';
import type { PhoneNavigation } from '../../navigation/types';
import { useWriteMutation } from '../common/useWriteMutation';

export interface SessionActionState {
  isExporting: boolean;
  startExport: () => void;
  confirmDeletion: () => void;
  openRouteConversion: () => void;
}

export function useSessionActions(session: Session): SessionActionState {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation<PhoneNavigation>();
  const showToast = useShowToast();
  const requestConfirmation = useRequestConfirmation();

  const sessionExport = useWriteMutation({
    operationName: 'Session export',
    mutationFn: () => exportSession(runtime, session),
    onSuccess: outcome => {
      if (outcome === 'shared') {
        showToast({ kind: 'success', message: t('sessions.actions.exported') });
      }
    },
  });
  const deletion = useWriteMutation({
    operationName: 'Session deletion',
    mutationFn: () => deleteSession(runtime, session),
    onSuccess: () => {
      navigation.goBack();
      showToast({ kind: 'success', message: t('sessions.actions.deleted') });
    },
  });

  return {
    isExporting: sessionExport.isPending,
    startExport: sessionExport.mutate,
    confirmDeletion: () =>
      requestConfirmation({
        title: t('sessions.actions.confirmDelete.title'),
        message: t('sessions.actions.confirmDelete.message', {
          date: formatLocalTime(getStartTime(session), 'longWeekday'),
        }),
        confirmLabel: t('sessions.actions.confirmDelete.action'),
        onConfirm: deletion.mutate,
      }),
    openRouteConversion: () =>
      navigation.navigate('SessionToRoute', { sessionId: session.id }),
  };
}
