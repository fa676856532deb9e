import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isPathPoint } from '../../domain/routes/routePath';
import { getEndTime, getStartTime } from '../../domain/sessions/sessionTimes';
import type { Session, SessionWithRoute } from '../../domain/sessions/types';
import { formatDuration } from '../../domain/units/duration';
import { countCalendarDays } from '../../domain/units/localTime';
import { formatLocalTime } from '../../i18n/dateFormats';
import { joinDetails } from '../../i18n/joinDetails';
import { useQuantityFormatter } from '../../i18n/useQuantityFormatter';
import { spacing } from '../../styles/metrics';
import { TitledCard } from '../common/TitledCard';
import { AppText } from '../common/AppText';
import { TableRow, TableValue } from './TableRow';

export function SessionDetailsCard({
  session,
  route,
}: SessionWithRoute): ReactElement {
  const { t } = useTranslation();
  const { formatSpeed } = useQuantityFormatter();
  const { distanceM, movingDurationS: durationS, routeDurationS } = session;
  return (
    <TitledCard icon={ListChecks} title={t('sessions.detail.details')}>
      <DetailRow
        label={t('sessions.statistics.start')}
        value={formatLocalTime(getStartTime(session), 'time')}
      />
      <DetailRow
        label={t('sessions.statistics.end')}
        value={formatEndTime(session)}
      />
      <DetailRow
        label={t('sessions.statistics.routeTime')}
        value={
          routeDurationS === null
            ? t('common.noValue')
            : formatDuration(routeDurationS)
        }
      />
      <DetailRow
        label={t('sessions.statistics.speed')}
        value={formatSpeed({ distanceM, durationS }).text}
      />
      <DetailRow
        label={t('sessions.statistics.pointsReached')}
        value={t('sessions.statistics.reachedOfTotal', {
          reachedCount: session.pointsReached,
          totalCount: route.points.filter(isPathPoint).length,
        })}
      />
      <DetailRow
        label={t('sessions.detail.status')}
        value={t(
          session.status === 'transferred'
            ? 'sessions.detail.transferred'
            : 'sessions.detail.saved',
        )}
      />
    </TitledCard>
  );
}

function DetailRow({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <TableRow label={`${label} ${value}`}>
      <AppText variant="caption" color="mutedText">
        {label}
      </AppText>
      <TableValue style={styles.value}>{value}</TableValue>
    </TableRow>
  );
}

/** Includes the date when the session ended on a later day than it started. */
function formatEndTime(session: Session): string {
  const endTime = getEndTime(session);
  const time = formatLocalTime(endTime, 'time');
  return countCalendarDays(getStartTime(session), endTime) === 0
    ? time
    : joinDetails(formatLocalTime(endTime, 'shortWeekday'), time);
}

const styles = StyleSheet.create({
  value: { flex: 1, marginLeft: spacing.md },
});
