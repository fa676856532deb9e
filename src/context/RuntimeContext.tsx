import {
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useRequiredContext } from '../components/common/useRequiredContext';
import type { PhoneRuntime } from '../lib/phoneRuntime';

const RuntimeContext = createContext<PhoneRuntime | null>(null);

interface RuntimeProviderProps {
  runtime: PhoneRuntime;
  children: ReactNode;
}

/** Provides the runtime, and reloads every query on screen after each database transaction. */
export function RuntimeProvider({
  runtime,
  children,
}: RuntimeProviderProps): ReactElement {
  const [queryClient] = useState(() => createQueryClient(runtime));

  useEffect(
    () => runtime.database.onCommit(() => void queryClient.invalidateQueries()),
    [queryClient, runtime],
  );

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): PhoneRuntime {
  return useRequiredContext(RuntimeContext, 'RuntimeProvider');
}

function createQueryClient({ diagnostics }: PhoneRuntime): QueryClient {
  // The data is local: it needs no network, and is cheaper to read again than to keep.
  const localDataOptions = {
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  } as const;
  return new QueryClient({
    queryCache: new QueryCache({
      onError: error => diagnostics.logEvent('Read failed', error),
    }),
    defaultOptions: {
      queries: { ...localDataOptions, staleTime: Infinity },
      mutations: localDataOptions,
    },
  });
}
