import { isNewBest } from '../../domain/guidance/bestTime';
import type { SessionSnapshot } from '../../domain/recording/sessionSnapshot';
import {
  buildSession,
  isSessionTooShort,
} from '../../domain/recording/sessionSummary';
import type { Session } from '../../domain/sessions/types';
import { formatDuration } from '../../domain/units/duration';
import { formatLocalTime } from '../../i18n/dateFormats';
import { joinDetails } from '../../i18n/joinDetails';
import type { Quantity } from '../../i18n/quantityFormatter';
import type { TextFormats } from './bannerContent';

export interface SummaryRow {
  label: string;
  value: string;
}

export interface SummaryContent {
  isTooShort: boolean;
  isNewBest: boolean;
  routeTime: string;
  duration: string;
  distance: Quantity;
  averageHeartRate: Quantity;
  /** Identifies the session in a question: "12:41 · 2.69 km". */
  totals: string;
  rows: SummaryRow[];
}

export function selectSummaryContent(
  formats: TextFormats,
  snapshot: SessionSnapshot,
): SummaryContent {
  const session = buildSession(snapshot);
  const duration = formatDuration(session.movingDurationS);
  const distance = formats.formatter.formatDistance(session.distanceM);
  return {
    isTooShort: isSessionTooShort(session),
    isNewBest: isNewBest(session.routeDurationS, snapshot.bestProgressProfile),
    routeTime: formatRouteTime(formats, session),
    duration,
    distance,
    averageHeartRate: formats.formatter.formatHeartRate(session.avgHr),
    totals: joinDetails(duration, distance.text),
    rows: listSummaryRows(formats, session),
  };
}

function formatRouteTime(
  { t }: TextFormats,
  { routeDurationS }: Session,
): string {
  return routeDurationS === null
    ? t('watch.summary.partial')
    : formatDuration(routeDurationS);
}

function listSummaryRows(formats: TextFormats, session: Session): SummaryRow[] {
  const { t, formatter } = formats;
  const { utcOffsetMinutes, distanceM } = session;
  const formatTime = (timestamp: string): string =>
    formatLocalTime({ timestamp, utcOffsetMinutes }, 'time');
  const pace = formatter.formatPace({
    distanceM,
    durationS: session.movingDurationS,
  });
  return [
    { label: t('watch.summary.startTime'), value: formatTime(session.startAt) },
    { label: t('watch.summary.endTime'), value: formatTime(session.endAt) },
    {
      label: t('watch.summary.routeTime'),
      value: formatRouteTime(formats, session),
    },
    { label: t('watch.summary.pace'), value: pace.text },
  ];
}
