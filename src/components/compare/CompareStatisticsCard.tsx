import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Comparison } from '../../domain/sessions/comparison';
import type { Session } from '../../domain/sessions/types';
import { formatDuration } from '../../domain/units/duration';
import { getPaceUnit } from '../../domain/units/pace';
import type { QuantityFormatter } from '../../i18n/quantityFormatter';
import { useQuantityFormatter } from '../../i18n/useQuantityFormatter';
import { Card } from '../common/Card';
import { CompareRow } from './CompareRow';
import { CompareColumns, CompareTable } from './CompareTable';
import { SessionColumnHeader } from './SessionColumnHeader';

export interface CompareStatisticsCardProps {
  comparison: Comparison;
  /** The session whose track alone is on the map, or null for all tracks. */
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

export function CompareStatisticsCard({
  comparison,
  selectedIndex,
  onSelect,
}: CompareStatisticsCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useQuantityFormatter();
  const { sessions, best } = comparison;
  return (
    <Card>
      <CompareTable columnCount={sessions.length}>
        <CompareColumns
          cells={sessions.map(({ index }) => (
            <SessionColumnHeader
              comparison={comparison}
              index={index}
              isSelected={index === selectedIndex}
              onPress={() => onSelect(index === selectedIndex ? null : index)}
            />
          ))}
        />
        {listStatistics(t, formatter, best.session).map(
          ({ label, formatValue, determinesBest = false }) => (
            <CompareRow
              key={label}
              label={label}
              values={sessions.map(({ session, index }) => ({
                sessionIndex: index,
                text: formatValue(session),
                isFastest: determinesBest && index === best.index,
              }))}
            />
          ),
        )}
      </CompareTable>
    </Card>
  );
}

interface ComparedStatistic {
  label: string;
  formatValue: (session: Session) => string;
  determinesBest?: boolean;
}

function listStatistics(
  t: TFunction,
  {
    distanceUnit,
    formatDistance,
    formatHeartRate,
    formatPace,
  }: QuantityFormatter,
  bestSession: Session,
): ComparedStatistic[] {
  const hasFinish = bestSession.routeDurationS !== null;
  return [
    {
      label: t('sessions.statistics.routeTime'),
      formatValue: ({ routeDurationS }) =>
        routeDurationS === null
          ? t('common.noValue')
          : formatDuration(routeDurationS),
      determinesBest: hasFinish,
    },
    {
      label: t('sessions.statistics.duration'),
      formatValue: session => formatDuration(session.movingDurationS),
      determinesBest: !hasFinish,
    },
    {
      label: t('sessions.compare.distance', {
        unit: t(`common.units.${distanceUnit}`),
      }),
      formatValue: session => formatDistance(session.distanceM).value,
    },
    {
      label: t('sessions.compare.averageHeartRate'),
      formatValue: session => formatHeartRate(session.avgHr).value,
    },
    {
      label: t('sessions.compare.pace', {
        unit: t(`common.units.pace.${getPaceUnit(distanceUnit)}`),
      }),
      formatValue: ({ distanceM, movingDurationS }) =>
        formatPace({ distanceM, durationS: movingDurationS }).value,
    },
  ];
}
