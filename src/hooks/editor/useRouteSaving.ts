import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import { useShowToast } from '../../components/common/ToastProvider';
import { CONTROL_ROW_HEIGHT } from '../../components/editor/editorMetrics';
import { useRouteDraft } from '../../context/RouteDraftContext';
import { useRuntime } from '../../context/RuntimeContext';
import { areDraftsEqual } from '../../domain/routes/routeVersions';
import type { Route } from '../../domain/routes/types';
import { findRouteViolation } from '../../domain/routes/validateRoute';
import { saveNewRoutes, saveRouteChanges } from '../../lib/routes/saveRoute';
import type { PhoneNavigation } from '../../navigation/types';
import { selectDraft } from '../../stores/routeDraftStore';
import { useConfirmDiscard } from '../common/useConfirmDiscard';
import { useEditorMessages } from './useEditorMessages';
import { useWriteMutation } from '../common/useWriteMutation';

interface RouteSaving {
  isSaving: boolean;
  /** Opens Route detail, or explains what blocks saving. */
  saveDraft: () => void;
}

/** Saves the draft, and asks before the screen closes with unsaved changes. */
export function useRouteSaving(routeId: string | undefined): RouteSaving {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation<PhoneNavigation>();
  const showToast = useShowToast();
  const { showViolation } = useEditorMessages();
  const confirmDiscard = useConfirmDiscard();
  const draft = useRouteDraft(useShallow(selectDraft));
  const [initialDraft] = useState(draft);
  const hasChanges = useMemo(
    () => !areDraftsEqual(initialDraft, draft),
    [initialDraft, draft],
  );

  const mutation = useWriteMutation({
    operationName: 'Route save',
    toastTopOffset: CONTROL_ROW_HEIGHT,
    mutationFn: async (): Promise<Route> =>
      routeId === undefined
        ? (await saveNewRoutes(runtime, [draft]))[0]
        : saveRouteChanges(runtime, routeId, draft),
    onSuccess: () => showToast({ kind: 'success', message: t('editor.saved') }),
  });
  const savedRouteId = mutation.data?.id;

  usePreventRemove(hasChanges && savedRouteId === undefined, ({ data }) =>
    confirmDiscard(routeId === undefined ? 'newRoute' : 'routeChanges', () =>
      navigation.dispatch(data.action),
    ),
  );

  // Navigates after the render that disables `usePreventRemove`.
  useEffect(() => {
    if (savedRouteId !== undefined) {
      navigation.popTo('RouteDetail', { routeId: savedRouteId });
    }
  }, [navigation, savedRouteId]);

  function saveDraft(): void {
    const violation = findRouteViolation(draft);
    if (violation === null) {
      mutation.mutate();
    } else {
      showViolation(violation);
    }
  }

  return { isSaving: mutation.isPending || mutation.isSuccess, saveDraft };
}
