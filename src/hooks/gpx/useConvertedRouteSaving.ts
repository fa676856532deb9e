import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/common/ToastProvider';
import { useRuntime } from '../../context/RuntimeContext';
import type { RouteDraft } from '../../domain/routes/types';
import { saveNewRoutes } from '../../lib/routes/saveRoute';
import type { PhoneNavigation } from '../../navigation/types';
import { useConfirmDiscard } from '../common/useConfirmDiscard';
import { useWriteMutation } from '../common/useWriteMutation';

interface ConvertedRouteSaving {
  isSaving: boolean;
  /** Replaces the screen with Route detail of the first new route. */
  saveDrafts: (drafts: RouteDraft[]) => void;
}

/** While `hasEdits`, asks before the screen closes without saving. */
export function useConvertedRouteSaving(
  hasEdits: boolean,
): ConvertedRouteSaving {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation<PhoneNavigation>();
  const showToast = useShowToast();
  const confirmDiscard = useConfirmDiscard();

  const mutation = useWriteMutation({
    operationName: 'Route import',
    mutationFn: (drafts: RouteDraft[]) => saveNewRoutes(runtime, drafts),
    onSuccess: routes =>
      showToast({
        kind: 'success',
        message: t('gpx.preview.saved', { count: routes.length }),
      }),
  });
  const savedRouteId = mutation.data?.[0].id;

  usePreventRemove(hasEdits && !mutation.isSuccess, ({ data }) =>
    confirmDiscard('newRoute', () => navigation.dispatch(data.action)),
  );

  // Navigates after the render that disables `usePreventRemove`.
  useEffect(() => {
    if (savedRouteId !== undefined) {
      navigation.replace('RouteDetail', { routeId: savedRouteId });
    }
  }, [navigation, savedRouteId]);

  return {
    isSaving: mutation.isPending || mutation.isSuccess,
    saveDrafts: mutation.mutate,
  };
}
