import {
  createContext,
  useCallback,
  useEffect,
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

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  // The toast outlives `isVisible`, so the view keeps its text while it fades out.
  const [toast, setToast] = useState<Toast | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const showToast = useCallback<ShowToast>(nextToast => {
    setToast(nextToast);
    setIsVisible(true);
    AccessibilityInfo.announceForAccessibility(nextToast.message);
  }, []);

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
    <ToastContext value={showToast}>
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
  return useRequiredContext(ToastContext, 'ToastProvider');
}
