import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UpcomingPoint } from '../../domain/guidance/guidanceSelectors';
import { CurvedList } from '../components/CurvedList';
import { UpcomingRow } from '../components/UpcomingRow';
import { WatchButton } from '../components/WatchButton';
import { WatchText } from '../components/WatchText';

interface UpcomingListScreenProps {
  points: UpcomingPoint[];
  onClose: () => void;
}

export function UpcomingListScreen({
  points,
  onClose,
}: UpcomingListScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CurvedList
      items={points}
      // A marker that the path passes twice is listed twice.
      getItemKey={(_point, index) => String(index)}
      renderRow={point => <UpcomingRow upcomingPoint={point} />}
      header={
        <WatchText variant="title" role="heading">
          {t('watch.navigate.upcoming')}
        </WatchText>
      }
      footer={
        <WatchButton
          label={t('common.close')}
          variant="secondary"
          onPress={onClose}
        />
      }
    />
  );
}
