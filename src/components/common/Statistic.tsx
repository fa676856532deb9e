import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/metrics';
import { AppText } from './AppText';

interface FigureProps {
  value: string;
  unit?: string;
  isLarge?: boolean;
}

/** A number with its unit in smaller type. A `Quantity` can be spread into it. */
export function Figure({
  value,
  unit = '',
  isLarge = false,
}: FigureProps): ReactElement {
  const unitSuffix = ` ${unit}`;
  return (
    <AppText
      variant={isLarge ? 'statisticLarge' : 'statistic'}
      numberOfLines={1}
    >
      {value}
      {unit !== '' && (
        <AppText variant="captionStrong" color="mutedText">
          {unitSuffix}
        </AppText>
      )}
    </AppText>
  );
}

interface StatisticProps extends FigureProps {
  label: string;
}

/** A labelled figure. Screen readers get one phrase: "Distance 2.66 km". */
export function Statistic({
  label,
  value,
  unit = '',
  isLarge,
}: StatisticProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label} ${value} ${unit}`.trim()}
      style={styles.statistic}
    >
      <Figure value={value} unit={unit} isLarge={isLarge} />
      <AppText variant="caption" color="mutedText">
        {label}
      </AppText>
    </View>
  );
}

/** Lays out statistics in three columns, and wraps those that do not fit. */
export function StatisticGrid({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  statistic: { minWidth: '33.3%', paddingRight: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
});
