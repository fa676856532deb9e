import { useEffect, useEffectEvent, useRef, useState, type Ref } from 'react';
import { Animated, type FlatList, type ScrollViewProps } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { POINT_ROW_HEIGHT } from './editorMetrics';
import {
  clampRowTop,
  getAutoScrollOffset,
  getDropIndex,
  getRowIndex,
  type ListViewport,
  type RowDrag,
} from './rowDragGeometry';

const FRAME_INTERVAL_MS = 16;

interface RowReordering {
  /** For a view that covers the handles and starts at the list's top edge. */
  gesture: PanGesture;
  drag: RowDrag | null;
  /** The dragged row's distance from the list's top edge. */
  draggedRowTop: Animated.Value;
  listProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll'> & {
    ref: Ref<FlatList>;
  };
}

export function useRowReordering(
  rowCount: number,
  onDrop: (fromIndex: number, toIndex: number) => void,
): RowReordering {
  const listRef = useRef<FlatList>(null);
  // These change on every frame, so they are not state.
  const { current: layout } = useRef({ height: 0, scrollOffset: 0 });
  const rowRef = useRef<{ fromIndex: number; top: number } | null>(null);
  const [draggedRowTop] = useState(() => new Animated.Value(0));
  const [fromIndex, setFromIndex] = useState<number | null>(null);
  const [toIndex, setToIndex] = useState(0);
  const getViewport = (): ListViewport => ({ ...layout, rowCount });

  function startDrag(y: number): void {
    const index = getRowIndex(getViewport(), y);
    if (index >= 0 && index < rowCount) {
      const top = index * POINT_ROW_HEIGHT - layout.scrollOffset;
      rowRef.current = { fromIndex: index, top };
      setFromIndex(index);
      moveRow(0);
    }
  }

  function moveRow(changeY: number): void {
    const row = rowRef.current;
    if (row) {
      row.top += changeY;
      draggedRowTop.setValue(clampRowTop(getViewport(), row.top));
      setToIndex(getDropIndex(getViewport(), row.top));
    }
  }

  function endDrag(isCanceled: boolean): void {
    const row = rowRef.current;
    rowRef.current = null;
    setFromIndex(null);
    if (row && row.fromIndex < rowCount && !isCanceled) {
      onDrop(row.fromIndex, getDropIndex(getViewport(), row.top));
    }
  }

  const scrollTowardRow = useEffectEvent(() => {
    if (rowRef.current) {
      const offset = getAutoScrollOffset(getViewport(), rowRef.current.top);
      layout.scrollOffset = offset;
      listRef.current?.scrollToOffset({ offset, animated: false });
      moveRow(0);
    }
  });

  useEffect(() => {
    if (fromIndex === null) {
      return undefined;
    }
    const interval = setInterval(() => scrollTowardRow(), FRAME_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [fromIndex]);

  const gesture = usePanGesture({
    minDistance: 0,
    onActivate: ({ y }) => startDrag(y),
    onUpdate: ({ changeY }) => moveRow(changeY),
    onDeactivate: ({ canceled }) => endDrag(canceled),
  });

  return {
    gesture,
    // A second finger can delete a row during the drag.
    drag:
      fromIndex !== null && fromIndex < rowCount
        ? { fromIndex, toIndex }
        : null,
    draggedRowTop,
    listProps: {
      ref: listRef,
      onLayout: ({ nativeEvent }) => {
        layout.height = nativeEvent.layout.height;
      },
      onScroll: ({ nativeEvent }) => {
        // During a drag these events lag behind the offset that auto-scroll has set.
        if (rowRef.current === null) {
          layout.scrollOffset = nativeEvent.contentOffset.y;
        }
      },
    },
  };
}
