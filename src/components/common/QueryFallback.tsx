import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { LoadFailedState } from './LoadFailedState';
import { LoadingState } from './LoadingState';
import { MessageState } from './MessageState';
import { Screen } from './Screen';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'status' | 'refetch'>;
  /** Shown when the query succeeded and found no record. */
  missing: { icon: LucideIcon; title: string; message: string };
  onBack: () => void;
}

/** The whole screen while its record is loading, failed to load or does not exist. */
export function QueryFallback({
  query,
  missing,
  onBack,
}: QueryFallbackProps): ReactElement {
  return (
    <Screen onBack={onBack}>
      {query.status === 'pending' && <LoadingState />}
      {query.status === 'error' && (
        <LoadFailedState onRetry={() => void query.refetch()} />
      )}
      {query.status === 'success' && <MessageState {...missing} />}
    </Screen>
  );
}
