import { useEffect, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';

/** True until the system reports otherwise. */
export function useIsOnline(): boolean {
  const { networkStatus } = useRuntime();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(
    () => networkStatus.onConnectionChange(setIsOnline),
    [networkStatus],
  );
  return isOnline;
}
