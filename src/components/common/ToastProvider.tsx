import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastView, type Toast } from './ToastView';
import { useRequiredContext } from './useRequiredContext';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

type ShowToast = (toast: Toast) => void;

interface ToastActions {
  showToast: ShowToast;
  closeScope: (scope: string) => void;
}

const ToastContext = createContext<ToastActions | null>(null);

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  // The toast outlives `isVisible`, so the view keeps its text while it fades out.
  const [toast, setToast] = useState<Toast | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const actions = useMemo<ToastActions>(
    () => ({
      showToast: nextToast => {
        setToast(nextToast);
        setIsVisible(true);
        AccessibilityInfo.announceForAccessibility(nextToast.message);
      },
      closeScope: scope =>
        setToast(current => (current?.scope === scope ? null : current)),
    }),
    [],
  );

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const isConfirmationOnly =
      toast.kind === 'success' && !toast.action && !toast.hint;
    const timeout = setTimeout(
      () => setIsVisible(false),
      isConfirmationOnly ? SHORT_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && (
        <ToastView
          {...toast}
          isVisible={isVisible}
          onDismiss={() => setIsVisible(false)}
        />
      )}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider').showToast;
}

/** Removes a toast of `scope` when the calling component unmounts. */
export function useToastScope(scope: string): void {
  const { closeScope } = useRequiredContext(ToastContext, 'ToastProvider');
  useEffect(() => () => closeScope(scope), [closeScope, scope]);
}
