import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/common/ToastProvider';
import type { Toast } from '../../components/common/ToastView';
import { CONTROL_ROW_HEIGHT } from '../../components/editor/editorMetrics';
import {
  MAX_ROUTE_NAME_LENGTH,
  MAX_ROUTE_POINT_COUNT,
} from '../../domain/routes/types';
import type { RouteViolation } from '../../domain/routes/validateRoute';

export const EDITOR_TOAST_SCOPE = 'editor';

interface EditorMessages {
  showMessage: (toast: Toast) => void;
  showViolation: (violation: RouteViolation) => void;
}

/** Toasts that leave the editor's live distance visible, and close with the editor. */
export function useEditorMessages(): EditorMessages {
  const { t } = useTranslation();
  const showToast = useShowToast();

  return useMemo(() => {
    function showMessage(toast: Toast): void {
      showToast({
        ...toast,
        topOffset: CONTROL_ROW_HEIGHT,
        scope: EDITOR_TOAST_SCOPE,
      });
    }

    function showViolation(violation: RouteViolation): void {
      showMessage({
        kind: 'error',
        message: t(`editor.violations.${violation}.message`, {
          maxPointCount: MAX_ROUTE_POINT_COUNT,
          maxNameLength: MAX_ROUTE_NAME_LENGTH,
        }),
        hint: t(`editor.violations.${violation}.hint`),
      });
    }

    return { showMessage, showViolation };
  }, [showToast, t]);
}
