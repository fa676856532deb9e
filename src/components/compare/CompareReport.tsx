import type { UseQueryResult } from '@tanstack/react-query';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LatLng } from '../../domain/geometry/types';
import type { Comparison } from '../../domain/sessions/comparison';
import { useRouteQuery } from '../../hooks/routes/useRouteQueries';
import { joinDetails } from '../../i18n/joinDetails';
import type { MapCursorStore } from '../../stores/mapCursorStore';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Spinner } from '../common/Spinner';
import { ReviewScrollView } from '../sessions/ReviewScrollView';
import { TrackStatusBanner } from '../sessions/TrackStatusBanner';
import { CompareSplitsCard } from './CompareSplitsCard';
import {
  CompareStatisticsCard,
  type CompareStatisticsCardProps,
} from './CompareStatisticsCard';
import { listLetters } from './sessionSymbols';
import { TimeGapCard } from './TimeGapCard';

interface CompareReportProps extends CompareStatisticsCardProps {
  tracksQuery: UseQueryResult<LatLng[][][]>;
  mapCursor: MapCursorStore;
}

export function CompareReport({
  tracksQuery,
  mapCursor,
  ...statisticsProps
}: CompareReportProps): ReactElement {
  const { t } = useTranslation();
  const { comparison } = statisticsProps;
  const { sessions, samePathSessions, splitRows } = comparison;
  const tracklessLetters = listLetters(
    sessions.filter(({ index }) => tracksQuery.data?.[index].length === 0),
  );

  return (
    <ReviewScrollView>
      <CompareTitle comparison={comparison} isLoading={tracksQuery.isPending} />
      <TrackStatusBanner
        query={tracksQuery}
        noTrackMessage={
          tracklessLetters === ''
            ? null
            : t('sessions.compare.noTrack', { letters: tracklessLetters })
        }
      />
      <CompareStatisticsCard {...statisticsProps} />
      <AppText variant="caption" color="mutedText" align="center">
        {t('sessions.compare.selectionHint')}
      </AppText>
      <CompareNotices comparison={comparison} />
      {samePathSessions.length > 0 && (
        <TimeGapCard comparison={comparison} mapCursor={mapCursor} />
      )}
      {splitRows.length > 0 && (
        <CompareSplitsCard sessions={samePathSessions} rows={splitRows} />
      )}
    </ReviewScrollView>
  );
}

function CompareTitle({
  comparison: { sessions },
  isLoading,
}: {
  comparison: Comparison;
  isLoading: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const routeCopy = sessions[0].route;
  const route = useRouteQuery(routeCopy.id).data ?? routeCopy;
  return (
    <View style={styles.titleRow}>
      <View style={styles.titleTexts}>
        <AppText role="heading" variant="heading">
          {t('sessions.compare.title')}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {joinDetails(
            route.name,
            t('common.sessionCount', { count: sessions.length }),
          )}
        </AppText>
      </View>
      {isLoading && <Spinner label={t('sessions.compare.loadingTracks')} />}
    </View>
  );
}

function CompareNotices({
  comparison: { sessions, best, samePathSessions },
}: {
  comparison: Comparison;
}): ReactElement {
  const { t } = useTranslation();
  const pathMessage =
    samePathSessions.length === 0
      ? t('sessions.compare.noSharedPath')
      : t('sessions.compare.partlySharedPath', {
          letters: listLetters(samePathSessions),
        });
  return (
    <>
      {best.session.routeDurationS === null && (
        <Banner
          icon={Info}
          tone="neutral"
          message={t('sessions.compare.noneFinished')}
        />
      )}
      {samePathSessions.length < sessions.length && (
        <Banner icon={History} message={pathMessage} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', gap: spacing.md },
  titleTexts: { flex: 1, gap: 2 },
});
