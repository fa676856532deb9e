import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRequestConfirmation } from '../../components/common/ConfirmationProvider';
import { useShowToast } from '../../components/common/ToastProvider';
import { useRuntime } from '../../context/RuntimeContext';
import { exportRoute } from '../../lib/gpx/exportRoute';
import { deleteRoute } from '../../lib/routes/deleteRoute';
import { duplicateRoute } from '../../lib/routes/duplicateRoute';
import type { RouteDetail } from '../../lib/routes/loadRouteDetail';
import { removeRouteFromWatch } from '../../lib/sync/watchRoutes';
import type { PhoneNavigation } from '../../navigation/types';
import { useWriteMutation } from '../common/useWriteMutation';

export interface RouteActions {
  startDuplication: () => void;
  startExport: () => void;
  startWatchRemoval: () => void;
  confirmDeletion: () => void;
}

export function useRouteActions({
  route,
  sessionCount,
}: RouteDetail): RouteActions {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation<PhoneNavigation>();
  const showToast = useShowToast();
  const requestConfirmation = useRequestConfirmation();

  const duplication = useWriteMutation({
    operationName: 'Route duplication',
    mutationFn: () =>
      duplicateRoute(runtime, route, t('routes.detail.duplicateSuffix')),
    onSuccess: copy => {
      navigation.replace('RouteDetail', { routeId: copy.id });
      showToast({ kind: 'success', message: t('routes.detail.duplicated') });
    },
  });
  const routeExport = useWriteMutation({
    operationName: 'Route export',
    mutationFn: () => exportRoute(runtime, route),
  });
  const watchRemoval = useWriteMutation({
    operationName: 'Route removal from watch',
    mutationFn: () => removeRouteFromWatch(runtime, route.id),
    onSuccess: () =>
      showToast({
        kind: 'success',
        message: t('routes.detail.removedFromWatch'),
      }),
  });
  const deletion = useWriteMutation({
    operationName: 'Route deletion',
    mutationFn: () => deleteRoute(runtime, route.id),
    onSuccess: () => {
      navigation.goBack();
      showToast({ kind: 'success', message: t('routes.detail.deleted') });
    },
  });

  return {
    startDuplication: duplication.mutate,
    startExport: routeExport.mutate,
    startWatchRemoval: watchRemoval.mutate,
    confirmDeletion: () =>
      requestConfirmation({
        title: t('routes.detail.confirmDelete.title'),
        message: t('routes.detail.confirmDelete.message', {
          name: route.name,
          count: sessionCount,
        }),
        confirmLabel: t('common.delete'),
        onConfirm: deletion.mutate,
      }),
  };
}
