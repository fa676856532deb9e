import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapCursorDot } from '../components/charts/MapCursorDot';
import { IconButton } from '../components/common/IconButton';
import { QueryFallback } from '../components/common/QueryFallback';
import { MapDetailLayout } from '../components/map/MapDetailLayout';
import { RouteOverlay } from '../components/map/RouteOverlay';
import { TrackLine } from '../components/map/TrackLine';
import { SessionReport } from '../components/sessions/SessionReport';
import { TrackLegend } from '../components/sessions/TrackLegend';
import { getPathLine } from '../domain/routes/routePath';
import { useSessionActions } from '../hooks/sessions/useSessionActions';
import {
  useSessionDetailQuery,
  useTrackAnalysisQuery,
} from '../hooks/sessions/useSessionQueries';
import type { SessionDetail } from '../lib/sessions/loadSessionDetail';
import type { PhoneScreenProps } from '../navigation/types';
import { createMapCursorStore } from '../stores/mapCursorStore';
import { useTheme } from '../styles/theme';

export function SessionDetailScreen({
  navigation,
  route: { params },
}: PhoneScreenProps<'SessionDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useSessionDetailQuery(params.sessionId);
  const handleBack = () => navigation.goBack();

  if (query.data) {
    return <LoadedSession detail={query.data} onBack={handleBack} />;
  }
  return (
    <QueryFallback
      query={query}
      missing={{
        icon: SearchX,
        title: t('sessions.detail.missing.title'),
        message: t('sessions.detail.missing.message'),
      }}
      onBack={handleBack}
    />
  );
}

interface LoadedSessionProps {
  detail: SessionDetail;
  onBack: () => void;
}

function LoadedSession({ detail, onBack }: LoadedSessionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const actions = useSessionActions(detail.session);
  const [mapCursor] = useState(createMapCursorStore);
  const trackQuery = useTrackAnalysisQuery(detail.session);
  const lines = trackQuery.data?.lines;
  const fitPositions = useMemo(
    () => [getPathLine(detail.route), ...(lines ?? [])].flat(),
    [detail.route, lines],
  );

  return (
    <MapDetailLayout
      fitPositions={fitPositions}
      legend={<TrackLegend hasTrack={lines?.length !== 0} />}
      mapContent={
        <>
          <RouteOverlay route={detail.route} variant="planned" />
          {lines?.map((line, index) => (
            <TrackLine key={index} positions={line} color={colors.routeLine} />
          ))}
          <MapCursorDot mapCursor={mapCursor} />
        </>
      }
      actions={
        <IconButton
          isFloating
          icon={Share}
          label={t('sessions.actions.share')}
          isBusy={actions.isExporting}
          onPress={actions.startExport}
        />
      }
      onBack={onBack}
    >
      <SessionReport
        detail={detail}
        trackQuery={trackQuery}
        mapCursor={mapCursor}
        actions={actions}
      />
    </MapDetailLayout>
  );
}
