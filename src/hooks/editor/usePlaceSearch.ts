import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRuntime } from '../../context/RuntimeContext';
import type { Place } from '../../services/PlaceSearch';
import { useIsOnline } from '../common/useIsOnline';

type PlaceSearchStatus =
  'offline' | 'idle' | 'loading' | 'failed' | 'noMatch' | 'ready';

interface PlaceSearchResult {
  status: PlaceSearchStatus;
  places: Place[];
  retrySearch: () => void;
}

export function usePlaceSearch(searchText: string): PlaceSearchResult {
  const { createPlaceSearch, database } = useRuntime();
  const isOnline = useIsOnline();
  const trimmedText = searchText.trim();
  const query = useQuery({
    queryKey: ['places', trimmedText],
    queryFn: () => createPlaceSearch(database).search(trimmedText),
    enabled: isOnline && trimmedText !== '',
    placeholderData: keepPreviousData,
  });

  function getStatus(): PlaceSearchStatus {
    if (!isOnline) {
      return 'offline';
    }
    if (trimmedText === '') {
      return 'idle';
    }
    if (query.isError) {
      return 'failed';
    }
    if (query.isPending) {
      return 'loading';
    }
    return query.data.length === 0 ? 'noMatch' : 'ready';
  }

  return {
    status: getStatus(),
    places: query.data ?? [],
    retrySearch: () => void query.refetch(),
  };
}
