import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePlaceSearch } from '../../hooks/editor/usePlaceSearch';
import { CARD_PADDING, radii } from '../../styles/metrics';
import { getFloatingSurface } from '../../styles/surfaces';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Divider } from '../common/Divider';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';
import { LoadingState } from '../common/LoadingState';
import { TextButton } from '../common/TextButton';
import { PlaceRow, type PlaceHandlers } from './PlaceRow';

const DISCS_BY_STATUS = {
  idle: { icon: Search, tone: 'accent' },
  noMatch: { icon: SearchX, tone: 'neutral' },
  offline: { icon: WifiOff, tone: 'warning' },
  failed: { icon: TriangleAlert, tone: 'warning' },
} as const;

interface PlaceResultsProps extends PlaceHandlers {
  searchText: string;
}

export function PlaceResults(props: PlaceResultsProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-live="polite" style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <ResultRows {...props} />
      </ScrollView>
    </View>
  );
}

function ResultRows({
  searchText,
  ...handlers
}: PlaceResultsProps): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  const { status, places, retrySearch } = usePlaceSearch(searchText);

  if (status === 'loading') {
    return <LoadingState />;
  }
  if (status === 'ready') {
    return places.map((place, index) => (
      <Fragment key={place.id}>
        {index > 0 && <Divider />}
        <PlaceRow place={place} {...handlers} />
      </Fragment>
    ));
  }
  return (
    <ListRow
      title={t(`editor.search.${status}.title`)}
      subtitle={t(`editor.search.${status}.message`)}
      leading={<IconDisc {...DISCS_BY_STATUS[status]} />}
      trailing={
        status === 'failed' && (
          <TextButton label={t('common.tryAgain')} onPress={retrySearch} />
        )
      }
    />
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: {
      ...getFloatingSurface(theme),
      borderRadius: radii.card,
      flexShrink: 1,
    },
    content: { paddingHorizontal: CARD_PADDING },
  });
