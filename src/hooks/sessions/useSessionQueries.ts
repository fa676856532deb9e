import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../context/RuntimeContext';
import type { LatLng } from '../../domain/geometry/types';
import type { Comparison } from '../../domain/sessions/comparison';
import type { Session } from '../../domain/sessions/types';
import { loadComparedTracks } from '../../lib/sessions/loadComparedTracks';
import { loadComparison } from '../../lib/sessions/loadComparison';
import {
  loadSessionDetail,
  type SessionDetail,
} from '../../lib/sessions/loadSessionDetail';
import {
  loadTrackAnalysis,
  type TrackAnalysis,
} from '../../lib/sessions/loadTrackAnalysis';

export function useSessionDetailQuery(
  sessionId: string,
): UseQueryResult<SessionDetail | null> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['sessionDetail', sessionId],
    queryFn: () => loadSessionDetail(database, sessionId),
  });
}

export function useTrackAnalysisQuery(
  session: Session,
): UseQueryResult<TrackAnalysis> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['trackAnalysis', session.id],
    queryFn: () => loadTrackAnalysis(database, session),
    staleTime: 'static',
  });
}

export function useComparisonQuery(
  sessionIds: string[],
): UseQueryResult<Comparison | null> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['comparison', sessionIds],
    queryFn: () => loadComparison(database, sessionIds),
  });
}

/** The data has the lines of each session, in the order of `comparison.sessions`. */
export function useComparedTracksQuery(
  comparison: Comparison,
): UseQueryResult<LatLng[][][]> {
  const { database } = useRuntime();
  const sessionIds = comparison.sessions.map(({ session }) => session.id);
  return useQuery({
    queryKey: ['comparedTracks', sessionIds],
    queryFn: () => loadComparedTracks(database, sessionIds),
    staleTime: 'static',
  });
}
