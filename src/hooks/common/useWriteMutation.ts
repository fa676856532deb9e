import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/common/ToastProvider';
import { useRuntime } from '../../context/RuntimeContext';

interface WriteMutationOptions<Result, Variables> {
  /** Names the write in the diagnostics log: "Route save". */
  operationName: string;
  mutationFn: (variables: Variables) => Promise<Result>;
  onSuccess?: (result: Result) => void;
  /** The `topOffset` of the failure toast. */
  toastTopOffset?: number;
  /** By default a call during a write is ignored, so that a double tap writes once. */
  allowsOverlap?: boolean;
}

/** Runs a write to the database or the file system. A failure shows "Storage full" and is logged. */
export function useWriteMutation<Result, Variables = void>({
  operationName,
  mutationFn,
  onSuccess,
  toastTopOffset,
  allowsOverlap = false,
}: WriteMutationOptions<Result, Variables>): UseMutationResult<
  Result,
  Error,
  Variables
> {
  const { t } = useTranslation();
  const { diagnostics } = useRuntime();
  const showToast = useShowToast();
  // `isPending` is rendered one task later, too late for a second tap that is already queued.
  const isWritingRef = useRef(false);

  const mutation = useMutation({
    mutationFn,
    onSuccess,
    onSettled: () => {
      isWritingRef.current = false;
    },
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

  const { mutate: startMutation } = mutation;
  const mutate = useCallback<typeof startMutation>(
    (...args) => {
      if (allowsOverlap || !isWritingRef.current) {
        isWritingRef.current = true;
        startMutation(...args);
      }
    },
    [allowsOverlap, startMutation],
  );

  return { ...mutation, mutate };
}
