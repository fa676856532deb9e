import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/common/ToastProvider';
import { useRuntime } from '../context/RuntimeContext';

interface WriteMutationOptions<Result, Variables> {
  /** Names the write in the diagnostics log: "Route save". */
  operationName: string;
  mutationFn: (variables: Variables) => Promise<Result>;
  onSuccess?: (result: Result) => void;
  /** The `topOffset` of the failure toast. */
  toastTopOffset?: number;
}

/** Runs a write to the database or the file system. A failure shows "Storage full" and is logged. */
export function useWriteMutation<Result, Variables = void>({
  operationName,
  mutationFn,
  onSuccess,
  toastTopOffset,
}: WriteMutationOptions<Result, Variables>): UseMutationResult<
  Result,
  Error,
  Variables
> {
  const { t } = useTranslation();
  const { diagnostics } = useRuntime();
  const showToast = useShowToast();

  return useMutation({
    mutationFn,
    onSuccess,
    onError: error => {
      diagnostics.logEvent(`${operationName} failed`, error);
      showToast({
        kind: 'error',
        message: t('common.storageFull'),
        hint: t('common.storageFullHint'),
        topOffset: toastTopOffset,
      });
    },
  });
}
