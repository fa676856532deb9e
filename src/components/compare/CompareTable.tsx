import {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';

/** Holds "10:59:59" at the default font size. */
const MIN_COLUMN_WIDTH = 66;
const LABEL_WIDTH = 96;
/** Applies until the first layout, so that most phones show no change of arrangement. */
const ESTIMATED_TABLE_WIDTH = 328;

/** Null when the columns need the whole width, and each label goes above its values. */
const LabelWidthContext = createContext<number | null>(null);

interface CompareTableProps {
  columnCount: number;
  children: ReactNode;
}

/** Gives the rows inside it one column for each session. */
export function CompareTable({
  columnCount,
  children,
}: CompareTableProps): ReactElement {
  const [width, setWidth] = useState(ESTIMATED_TABLE_WIDTH);
  const fontScale = PixelRatio.getFontScale();
  const hasLabelColumn =
    width >= (LABEL_WIDTH + columnCount * MIN_COLUMN_WIDTH) * fontScale;
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.table}
    >
      <LabelWidthContext
        value={hasLabelColumn ? LABEL_WIDTH * fontScale : null}
      >
        {children}
      </LabelWidthContext>
    </View>
  );
}

interface CompareColumnsProps {
  label?: string;
  cells: ReactElement[];
}

export function CompareColumns({
  label,
  cells,
}: CompareColumnsProps): ReactElement {
  const labelWidth = useContext(LabelWidthContext);
  const hasLabelColumn = labelWidth !== null;
  return (
    <View style={[styles.container, hasLabelColumn && styles.row]}>
      <View style={[styles.label, { width: labelWidth }]}>
        {label !== undefined && (
          <AppText
            variant="caption"
            color="mutedText"
            align={hasLabelColumn ? 'left' : 'center'}
          >
            {label}
          </AppText>
        )}
      </View>
      <View
        style={[
          styles.row,
          hasLabelColumn ? styles.remainingWidth : styles.fullWidth,
        ]}
      >
        {cells.map((cell, index) => (
          <View key={index} style={styles.cell}>
            {cell}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm },
  container: { rowGap: 2, width: '100%' },
  row: { flexDirection: 'row' },
  label: { justifyContent: 'center' },
  remainingWidth: { flex: 1 },
  fullWidth: { marginHorizontal: -spacing.sm },
  cell: { alignItems: 'center', flex: 1 },
});
