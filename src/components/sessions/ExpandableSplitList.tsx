import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../common/TextButton';

const INITIAL_ROW_COUNT = 10;
/** A route can have 500 checkpoints, which are too many rows to mount in one frame. */
const PAGE_ROW_COUNT = 50;

interface ExpandableSplitListProps<Row> {
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
}

export function ExpandableSplitList<Row>({
  rows,
  renderRow,
}: ExpandableSplitListProps<Row>): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const nextCount = Math.min(rows.length - visibleCount, PAGE_ROW_COUNT);
  return (
    <>
      {rows.slice(0, visibleCount).map(renderRow)}
      {nextCount > 0 && (
        <TextButton
          label={t('sessions.splits.showMore', { count: nextCount })}
          onPress={() => setVisibleCount(visibleCount + nextCount)}
        />
      )}
    </>
  );
}
