import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import type { SessionSummary } from '../../domain/sessions/sessionSummary';
import {
  getStartTime,
  isYearImplied,
} from '../../domain/sessions/sessionTimes';
import { formatDuration } from '../../domain/units/duration';
import type { LocalTime } from '../../domain/units/localTime';
import { formatLocalTime } from '../../i18n/dateFormats';
import { joinDetails } from '../../i18n/joinDetails';
import { useQuantityFormatter } from '../../i18n/useQuantityFormatter';
import { getDeviceLocalTime } from '../../lib/getDeviceLocalTime';
import { CARD_PADDING, radii, spacing } from '../../styles/metrics';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../common/AppText';
import { Checkbox } from '../common/Checkbox';
import { Icon } from '../common/Icon';
import { PressableSurface } from '../common/PressableSurface';
import { SessionBadge } from '../sessions/SessionBadge';

interface SessionRowProps {
  session: SessionSummary;
  isBest: boolean;
  isSelected: boolean;
  /** Adds the start time to the date. */
  isDateShared: boolean;
  /** The rows of a virtualized list draw one card together; the outer two draw its ends. */
  isFirst: boolean;
  isLast: boolean;
  onToggle: (sessionId: string) => void;
  onOpen: (sessionId: string) => void;
}

export const SessionRow = memo(
  ({
    session,
    isBest,
    isSelected,
    isDateShared,
    isFirst,
    isLast,
    onToggle,
    onOpen,
  }: SessionRowProps): ReactElement => {
    const { t } = useTranslation();
    const { clock } = useRuntime();
    const { formatDistance, formatHeartRate } = useQuantityFormatter();
    const styles = useThemedStyles(createStyles);
    const { routeDurationS } = session;
    const date = formatStartDate(
      session,
      getDeviceLocalTime(clock),
      isDateShared,
    );
    const figures = [
      formatDistance(session.distanceM).text,
      formatHeartRate(session.avgHr).text,
    ];

    return (
      <View
        style={[
          styles.row,
          isFirst && styles.firstRow,
          isLast && styles.lastRow,
        ]}
      >
        {!isFirst && <View style={styles.divider} />}
        <Checkbox
          label={t('routes.sessionList.selectSession', { date })}
          isChecked={isSelected}
          onToggle={() => onToggle(session.id)}
        />
        <PressableSurface
          onPress={() => onOpen(session.id)}
          style={styles.summary}
        >
          <View style={styles.texts}>
            <View style={styles.titleLine}>
              <AppText variant="bodyStrong">{date}</AppText>
              {routeDurationS === null && <SessionBadge kind="partial" />}
              {routeDurationS !== null && isBest && (
                <SessionBadge
                  kind="best"
                  label={t('routes.sessionList.best', {
                    routeTime: formatDuration(routeDurationS),
                  })}
                />
              )}
            </View>
            <AppText variant="caption" color="mutedText">
              {joinDetails(...figures.map(preventLineBreaks))}
            </AppText>
          </View>
          <AppText variant="statistic" style={styles.duration}>
            {formatDuration(session.movingDurationS)}
          </AppText>
          <Icon icon={ChevronRight} color="mutedText" />
        </PressableSurface>
      </View>
    );
  },
);

function formatStartDate(
  session: SessionSummary,
  currentTime: LocalTime,
  hasTimeOfDay: boolean,
): string {
  const startTime = getStartTime(session);
  const date = formatLocalTime(
    startTime,
    isYearImplied(startTime, currentTime) ? 'shortWeekday' : 'dayMonthYear',
  );
  return hasTimeOfDay
    ? joinDetails(date, formatLocalTime(startTime, 'time'))
    : date;
}

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      flexDirection: 'row',
    },
    firstRow: {
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      borderTopWidth: 1,
    },
    lastRow: {
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
      borderBottomWidth: 1,
    },
    divider: {
      backgroundColor: colors.border,
      height: 1,
      left: CARD_PADDING,
      position: 'absolute',
      right: CARD_PADDING,
    },
    summary: {
      alignItems: 'center',
      flex: 1,
      flexDirection: 'row',
      gap: spacing.sm,
      paddingRight: spacing.md,
      paddingVertical: 11,
    },
    texts: { flex: 1 },
    titleLine: {
      alignItems: 'center',
      columnGap: spacing.sm,
      flexDirection: 'row',
      flexWrap: 'wrap',
    },
    duration: { fontSize: 17, lineHeight: 22 },
  });
