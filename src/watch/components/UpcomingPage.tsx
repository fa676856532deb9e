import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PressableSurface } from '../../components/common/PressableSurface';
import type { UpcomingPoint } from '../../domain/guidance/guidanceSelectors';
import { useFaceStyles, type Face } from '../hooks/useFace';
import { UpcomingRow } from './UpcomingRow';
import { WatchText } from './WatchText';

const VISIBLE_ROW_COUNT = 3;

interface UpcomingPageProps {
  points: UpcomingPoint[];
  onShowAll: () => void;
}

/** The nearest checkpoints and markers. When more follow, a tap opens the whole list. */
export function UpcomingPage({
  points,
  onShowAll,
}: UpcomingPageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFaceStyles(createStyles);
  const hiddenCount = points.length - VISIBLE_ROW_COUNT;
  const rows = points
    .slice(0, VISIBLE_ROW_COUNT)
    .map((point, index) => <UpcomingRow key={index} upcomingPoint={point} />);

  return (
    <>
      <WatchText variant="title" role="heading">
        {t('watch.navigate.upcoming')}
      </WatchText>
      {points.length === 0 && (
        <WatchText color="mutedText">
          {t('watch.navigate.nothingUpcoming')}
        </WatchText>
      )}
      {hiddenCount > 0 ? (
        <PressableSurface
          accessibilityHint={t('watch.navigate.showAllUpcoming')}
          onPress={onShowAll}
          style={styles.rows}
        >
          {rows}
          <WatchText variant="captionStrong" color="accentText">
            {t('watch.navigate.moreUpcoming', { count: hiddenCount })}
          </WatchText>
        </PressableSurface>
      ) : (
        <View style={styles.rows}>{rows}</View>
      )}
    </>
  );
}

const createStyles = ({ scaleSize }: Face) =>
  StyleSheet.create({
    rows: { gap: scaleSize(4), marginTop: scaleSize(2), width: scaleSize(168) },
  });
