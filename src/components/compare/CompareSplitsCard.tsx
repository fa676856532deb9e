import type { TFunction } from 'i18next';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ComparedSession } from '../../domain/sessions/comparison';
import type { ComparedSplit, SplitRow } from '../../domain/sessions/splits';
import { formatDuration } from '../../domain/units/duration';
import { getPointTitle } from '../../i18n/pointTitles';
import { TitledCard } from '../common/TitledCard';
import { ExpandableSplitList } from '../sessions/ExpandableSplitList';
import { CompareRow } from './CompareRow';
import { CompareColumns, CompareTable } from './CompareTable';
import { SessionLetter } from './SessionLetter';

interface CompareSplitsCardProps {
  sessions: ComparedSession[];
  rows: SplitRow[];
}

export function CompareSplitsCard({
  sessions,
  rows,
}: CompareSplitsCardProps): ReactElement {
  const { t } = useTranslation();
  const hasIrregularSplit = rows.some(({ splits }) =>
    splits.some(split => split?.isComparable === false),
  );
  return (
    <TitledCard
      icon={Timer}
      title={t('sessions.splits.title')}
      note={
        hasIrregularSplit ? t('sessions.compare.irregularSplitNote') : undefined
      }
    >
      <CompareTable columnCount={sessions.length}>
        <CompareColumns
          cells={sessions.map(({ index }) => (
            <SessionLetter index={index} />
          ))}
        />
        <ExpandableSplitList
          rows={rows}
          renderRow={({ end, splits }) => (
            <CompareRow
              key={end.pathIndex}
              label={getPointTitle(t, end.label, end.role)}
              values={splits.map((split, columnIndex) => ({
                sessionIndex: sessions[columnIndex].index,
                text: formatSplit(t, split),
                isFastest: split?.isFastest ?? false,
              }))}
            />
          )}
        />
      </CompareTable>
    </TitledCard>
  );
}

function formatSplit(t: TFunction, split: ComparedSplit | null): string {
  if (split === null) {
    return t('common.noValue');
  }
  const duration = formatDuration(split.durationS);
  return split.isComparable
    ? duration
    : t('sessions.compare.irregularSplit', { duration });
}
