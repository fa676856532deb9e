import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type FlatList } from 'react-native';
import { useFace, useFaceStyles, type Face } from '../hooks/useFace';
import { useRotaryOffset } from '../hooks/useRotaryOffset';

const ROW_GAP = 6;

/** A row's distance below the center of the face, in radii, and its appearance there. */
const CENTER_DISTANCES = [1, 0.7, 0.34, -0.34, -0.7, -1];
const ROW_SCALES = [0.55, 0.76, 1, 1, 0.76, 0.55];
const ROW_OPACITIES = [0.3, 0.65, 1, 1, 0.65, 0.3];

interface CurvedListProps<Item> {
  items: Item[];
  getItemKey: (item: Item, index: number) => string;
  renderRow: (item: Item) => ReactElement;
  header: ReactNode;
  footer?: ReactNode;
  /** A hidden list keeps its scroll position. */
  isHidden?: boolean;
}

/** A list whose rows shrink toward the top and bottom, so that they stay inside the circle. */
export function CurvedList<Item>({
  items,
  getItemKey,
  renderRow,
  header,
  footer,
  isHidden = false,
}: CurvedListProps<Item>): ReactElement {
  const face = useFace();
  const styles = useFaceStyles(createStyles);
  const listRef = useRef<FlatList<number>>(null);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const [headerHeight, setHeaderHeight] = useState(0);
  const { onScroll, ...rotaryProps } = useRotaryOffset(
    offset => listRef.current?.scrollToOffset({ offset, animated: false }),
    !isHidden,
  );

  function renderCurvedRow(index: number): ReactElement {
    const rowHeight = getRowHeight(face);
    const radius = face.diameter / 2;
    const centeredOffset =
      headerHeight + index * (rowHeight + ROW_GAP) + rowHeight / 2 - radius;
    const inputRange = CENTER_DISTANCES.map(
      distance => centeredOffset - distance * radius,
    );
    const [scale, opacity] = [ROW_SCALES, ROW_OPACITIES].map(outputRange =>
      scrollOffset.interpolate({
        inputRange,
        outputRange,
        extrapolate: 'clamp',
      }),
    );
    return (
      <Animated.View style={[styles.row, { opacity, transform: [{ scale }] }]}>
        {renderRow(items[index])}
      </Animated.View>
    );
  }

  // A flattened wrapper would move the native list to another parent when it is hidden.
  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={[styles.list, isHidden && styles.hidden]}
    >
      <Animated.FlatList
        ref={listRef}
        data={[...items.keys()]}
        keyExtractor={index => getItemKey(items[index], index)}
        renderItem={({ index }) => renderCurvedRow(index)}
        ListHeaderComponent={
          <View
            onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
            style={styles.header}
          >
            {header}
          </View>
        }
        ListFooterComponent={<View style={styles.footer}>{footer}</View>}
        onScroll={Animated.event(
          [{ nativeEvent: { contentOffset: { y: scrollOffset } } }],
          { listener: onScroll, useNativeDriver: true },
        )}
        showsVerticalScrollIndicator={false}
        windowSize={5}
        {...rotaryProps}
      />
    </View>
  );
}

function getRowHeight({ scaleTouchSize }: Face): number {
  return scaleTouchSize(54);
}

const createStyles = (face: Face) =>
  StyleSheet.create({
    list: { flex: 1 },
    hidden: { opacity: 0, pointerEvents: 'none' },
    header: {
      alignItems: 'center',
      gap: face.scaleSize(4),
      paddingBottom: face.scaleSize(9),
      paddingTop: face.scaleSize(20),
    },
    row: {
      alignSelf: 'center',
      height: getRowHeight(face),
      marginBottom: ROW_GAP,
      width: face.scaleSize(196),
    },
    footer: { alignItems: 'center', minHeight: face.scaleSize(76) },
  });
