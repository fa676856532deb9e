import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import type { LinkStatus } from '../../services/LinkTransport';

export function useLinkStatus(): LinkStatus {
  const { watchLink } = useRuntime();
  const subscribe = useCallback(
    (listener: () => void) => watchLink.onStatusChange(listener),
    [watchLink],
  );
  return useSyncExternalStore(subscribe, () => watchLink.status);
}
