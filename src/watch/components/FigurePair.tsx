import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFace } from '../hooks/useFace';
import { Figure } from './Figure';
import { WatchText } from './WatchText';

const CELL_PADDING = 6;

interface LabelledValue {
  value: string;
  label: string;
}

interface FigurePairProps {
  left: LabelledValue;
  right: LabelledValue;
  /** In face units. A row near the edge of the circle needs narrower cells. */
  cellWidth: number;
}

export function FigurePair({
  left,
  right,
  cellWidth,
}: FigurePairProps): ReactElement {
  const { scaleSize } = useFace();
  return (
    <View style={styles.row}>
      {[left, right].map(({ value, label }) => (
        <View
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          style={{ width: scaleSize(cellWidth) }}
        >
          <Figure text={value} size={23} maxWidth={cellWidth - CELL_PADDING} />
          <WatchText color="mutedText" numberOfLines={1}>
            {label}
          </WatchText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
