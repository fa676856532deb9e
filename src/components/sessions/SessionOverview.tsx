import type { TFunction } from 'i18next';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import {
  getEndTime,
  getStartTime,
  isYearImplied,
} from '../../domain/sessions/sessionTimes';
import { formatDuration } from '../../domain/units/duration';
import { formatLocalTime } from '../../i18n/dateFormats';
import { joinDetails } from '../../i18n/joinDetails';
import { useQuantityFormatter } from '../../i18n/useQuantityFormatter';
import { getDeviceLocalTime } from '../../lib/getDeviceLocalTime';
import type { SessionDetail } from '../../lib/sessions/loadSessionDetail';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Statistic, StatisticGrid } from '../common/Statistic';
import { SessionBadge } from './SessionBadge';

/** Longer figures do not fit three in a row in the large type on a narrow phone. */
const MAX_LARGE_FIGURE_LENGTH = 5;

export function SessionOverview({
  detail,
}: {
  detail: SessionDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatPace } = useQuantityFormatter();
  const { distanceM, movingDurationS: durationS } = detail.session;
  const statistics = [
    {
      label: t('sessions.statistics.duration'),
      value: formatDuration(durationS),
    },
    { label: t('sessions.statistics.distance'), ...formatDistance(distanceM) },
    {
      label: t('sessions.statistics.pace'),
      ...formatPace({ distanceM, durationS }),
    },
  ];
  const isLarge = statistics.every(
    ({ value }) => value.length <= MAX_LARGE_FIGURE_LENGTH,
  );
  const result = describeResult(t, detail);

  return (
    <View style={styles.overview}>
      <SessionTitle detail={detail} />
      <StatisticGrid>
        {statistics.map(statistic => (
          <Statistic key={statistic.label} {...statistic} isLarge={isLarge} />
        ))}
      </StatisticGrid>
      {result !== null && (
        <AppText
          variant={detail.isBest ? 'captionStrong' : 'caption'}
          color={detail.isBest ? 'accentText' : 'mutedText'}
        >
          {result}
        </AppText>
      )}
      {detail.hasRouteChanged && (
        <Banner icon={History} message={t('sessions.detail.routeChanged')} />
      )}
    </View>
  );
}

function SessionTitle({
  detail: { session, routeName, isBest },
}: {
  detail: SessionDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const startTime = getStartTime(session);
  const isRecent = isYearImplied(startTime, getDeviceLocalTime(clock));
  const timeRange = t('sessions.detail.timeRange', {
    startTime: formatLocalTime(startTime, 'time'),
    endTime: formatLocalTime(getEndTime(session), 'time'),
  });

  return (
    <View style={styles.title}>
      <View style={styles.titleLine}>
        <AppText role="heading" variant="heading">
          {formatLocalTime(
            startTime,
            isRecent ? 'longWeekday' : 'dayMonthYear',
          )}
        </AppText>
        {isBest && <SessionBadge kind="best" />}
        {session.routeDurationS === null && <SessionBadge kind="partial" />}
      </View>
      <AppText variant="caption" color="mutedText">
        {joinDetails(routeName, timeRange)}
      </AppText>
    </View>
  );
}

function describeResult(
  t: TFunction,
  { session: { routeDurationS }, isBest, bestDurationS }: SessionDetail,
): string | null {
  if (routeDurationS === null) {
    return t('sessions.detail.partial');
  }
  if (bestDurationS === null) {
    return null;
  }
  const routeTime = formatDuration(routeDurationS);
  if (routeDurationS === bestDurationS) {
    return t(isBest ? 'sessions.detail.best' : 'sessions.detail.equalToBest', {
      routeTime,
    });
  }
  return t('sessions.detail.behindBest', {
    routeTime,
    duration: formatDuration(routeDurationS - bestDurationS),
  });
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  title: { gap: 2 },
  titleLine: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
