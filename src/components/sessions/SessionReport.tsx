import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionActionState } from '../../hooks/sessions/useSessionActions';
import type { SessionDetail } from '../../lib/sessions/loadSessionDetail';
import type { TrackAnalysis } from '../../lib/sessions/loadTrackAnalysis';
import type { MapCursorStore } from '../../stores/mapCursorStore';
import { HeartRateCard } from './HeartRateCard';
import { ReviewScrollView } from './ReviewScrollView';
import { SessionActions } from './SessionActions';
import { SessionElevationCard } from './SessionElevationCard';
import { SessionDetailsCard } from './SessionDetailsCard';
import { SessionOverview } from './SessionOverview';
import { SplitsCard } from './SplitsCard';
import { TrackStatusBanner } from './TrackStatusBanner';

interface SessionReportProps {
  detail: SessionDetail;
  trackQuery: UseQueryResult<TrackAnalysis>;
  mapCursor: MapCursorStore;
  actions: SessionActionState;
}

export function SessionReport({
  detail,
  trackQuery,
  mapCursor,
  actions,
}: SessionReportProps): ReactElement {
  const { t } = useTranslation();
  const { session, route, splits } = detail;
  const { data: analysis, isPending, isSuccess } = trackQuery;
  const hasTrack = isSuccess && analysis.lines.length > 0;

  return (
    <ReviewScrollView>
      <SessionOverview detail={detail} />
      <TrackStatusBanner
        query={trackQuery}
        noTrackMessage={
          isSuccess && !hasTrack ? t('sessions.detail.noTrack') : null
        }
      />
      <HeartRateCard
        session={session}
        samples={analysis?.heartRateSamples ?? []}
        isLoading={isPending}
        mapCursor={mapCursor}
      />
      {(isPending || hasTrack) && (
        <SessionElevationCard
          profile={analysis?.elevationProfile ?? null}
          isLoading={isPending}
          mapCursor={mapCursor}
        />
      )}
      {splits.length > 0 && <SplitsCard splits={splits} />}
      <SessionDetailsCard session={session} route={route} />
      <SessionActions actions={actions} canSaveAsRoute={hasTrack} />
    </ReviewScrollView>
  );
}
