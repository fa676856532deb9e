import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../../context/RuntimeContext';
import {
  readWatchSummary,
  type WatchSummary,
} from '../../database/sync/watchSummaryRepository';

/** Undefined while loading. */
export function useWatchSummary(): WatchSummary | undefined {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['watchSummary'],
    queryFn: () => readWatchSummary(database),
  }).data;
}
