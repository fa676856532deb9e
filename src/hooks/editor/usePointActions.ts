import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteDraftStore } from '../../context/RouteDraftContext';
import { assignPointRoles } from '../../domain/routes/pointRoles';
import { removePoint, upsertPoint } from '../../domain/routes/routeEditing';
import {
  MAX_ROUTE_POINT_COUNT,
  type DraftPoint,
} from '../../domain/routes/types';
import { getPointTitle } from '../../i18n/pointTitles';
import { useEditorMessages } from './useEditorMessages';

interface PointActions {
  /** Returns false, and tells the user, when the route cannot take another point. */
  checkPointCapacity: () => boolean;
  /** Offers Undo. */
  deletePoint: (pointId: string) => void;
}

/** The functions keep their identity across edits, so memoized pins and rows can take them. */
export function usePointActions(): PointActions {
  const { t } = useTranslation();
  const store = useRouteDraftStore();
  const { showMessage, showViolation } = useEditorMessages();

  return useMemo(() => {
    function checkPointCapacity(): boolean {
      const hasCapacity =
        store.getState().geometry.points.length < MAX_ROUTE_POINT_COUNT;
      if (!hasCapacity) {
        showViolation('tooManyPoints');
      }
      return hasCapacity;
    }

    // Not `undoEdit`: the user can make further edits while the toast is visible.
    function restorePoint(point: DraftPoint, index: number): void {
      const { geometry, commitEdit } = store.getState();
      const isRestored = geometry.points.some(({ id }) => id === point.id);
      if (!isRestored && checkPointCapacity()) {
        commitEdit(route => upsertPoint(route, point, index));
      }
    }

    function deletePoint(pointId: string): void {
      const { geometry, commitEdit } = store.getState();
      const index = geometry.points.findIndex(({ id }) => id === pointId);
      const point = geometry.points[index];
      const role = assignPointRoles(geometry)[index];
      commitEdit(route => removePoint(route, pointId));
      showMessage({
        kind: 'info',
        message: t('editor.point.deleted', {
          title: getPointTitle(t, point.label, role),
        }),
        action: {
          label: t('common.undo'),
          onPress: () => restorePoint(point, index),
        },
      });
    }

    return { checkPointCapacity, deletePoint };
  }, [showMessage, showViolation, store, t]);
}
