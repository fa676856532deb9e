import {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/metrics';
import { TableLabel } from '../sessions/TableRow';

/** Holds "10:59:59" at the default font size. */
const COLUMN_WIDTH = 72;
const MIN_LABEL_WIDTH = 96;

/** Null when the columns need the whole width, and each label goes above its values. */
const ColumnWidthContext = createContext<number | null>(null);

interface CompareTableProps {
  columnCount: number;
  children: ReactNode;
}

/** Gives the rows inside it one column for each session. */
export function CompareTable({
  columnCount,
  children,
}: CompareTableProps): ReactElement {
  const [width, setWidth] = useState(0);
  const fontScale = PixelRatio.getFontScale();
  const columnWidth = (width - MIN_LABEL_WIDTH * fontScale) / columnCount;
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.table}
    >
      <ColumnWidthContext
        value={columnWidth >= COLUMN_WIDTH * fontScale ? columnWidth : null}
      >
        {children}
      </ColumnWidthContext>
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
  const width = useContext(ColumnWidthContext);
  const isStacked = width === null;
  return (
    <View style={styles.columns}>
      {label !== undefined && (
        <TableLabel style={isStacked ? styles.stackedLabel : styles.label}>
          {label}
        </TableLabel>
      )}
      {cells.map((cell, index) => (
        <View key={index} style={isStacked ? styles.stackedCell : { width }}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: 2,
    width: '100%',
  },
  label: { alignSelf: 'center' },
  stackedLabel: { flexBasis: '100%' },
  stackedCell: { flex: 1 },
});
