import { createContext } from 'react';
import { useRequiredContext } from '../../components/common/useRequiredContext';
import type { WatchRuntime } from '../../lib/watchRuntime';

export const WatchRuntimeContext = createContext<WatchRuntime | null>(null);

export function useWatchRuntime(): WatchRuntime {
  return useRequiredContext(WatchRuntimeContext, 'WatchRuntimeContext');
}
