import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocatedSplit } from '../../domain/sessions/splits';
import { formatDuration } from '../../domain/units/duration';
import { joinDetails } from '../../i18n/joinDetails';
import { getPointTitle } from '../../i18n/pointTitles';
import { useQuantityFormatter } from '../../i18n/useQuantityFormatter';
import { spacing } from '../../styles/metrics';
import { TitledCard } from '../common/TitledCard';
import { AppText } from '../common/AppText';
import { ExpandableSplitList } from './ExpandableSplitList';
import { TableRow, TableValue } from './TableRow';

export function SplitsCard({
  splits,
}: {
  splits: LocatedSplit[];
}): ReactElement {
  const { t } = useTranslation();
  const hasOnlyFinish = splits[0].end.role.type === 'finish';
  return (
    <TitledCard
      icon={Timer}
      title={t('sessions.splits.title')}
      note={hasOnlyFinish ? t('sessions.splits.onlyFinish') : undefined}
    >
      <ExpandableSplitList
        rows={splits}
        renderRow={split => (
          <SplitRow key={split.end.pathIndex} split={split} />
        )}
      />
    </TitledCard>
  );
}

function SplitRow({ split }: { split: LocatedSplit }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatPace } = useQuantityFormatter();
  const title = getPointTitle(t, split.end.label, split.end.role);
  const duration = formatDuration(split.durationS);
  const details = [
    formatDistance(split.distanceM).text,
    formatPace(split).text,
  ];
  return (
    <TableRow
      label={[title, duration, ...details].join(', ')}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText>{title}</AppText>
        <AppText variant="caption" color="mutedText">
          {joinDetails(...details)}
        </AppText>
      </View>
      <TableValue variant="bodyStrong">{duration}</TableValue>
    </TableRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
  texts: { flex: 1 },
});
