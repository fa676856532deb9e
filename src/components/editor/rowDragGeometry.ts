import { clamp } from '../../domain/geometry/clamp';
import { POINT_ROW_HEIGHT } from './editorMetrics';

/** The list scrolls once the dragged row is this close to its top or bottom edge. */
const AUTO_SCROLL_MARGIN = 12;
const AUTO_SCROLL_RATE = 0.5;
const MAX_AUTO_SCROLL_STEP = 32;

export interface ListViewport {
  rowCount: number;
  height: number;
  scrollOffset: number;
}

export interface RowDrag {
  fromIndex: number;
  toIndex: number;
}

/** -1 for a row that the drag shifts up, 1 for one that it shifts down, else 0. */
export function getShiftCount(
  { fromIndex, toIndex }: RowDrag,
  index: number,
): number {
  if (index > fromIndex && index <= toIndex) {
    return -1;
  }
  return index < fromIndex && index >= toIndex ? 1 : 0;
}

/** The index of the row at `y`, measured from the viewport's top. It can be past the last row. */
export function getRowIndex({ scrollOffset }: ListViewport, y: number): number {
  return Math.floor((scrollOffset + y) / POINT_ROW_HEIGHT);
}

/** Keeps the dragged row inside the viewport. */
export function clampRowTop({ height }: ListViewport, rowTop: number): number {
  return clamp(rowTop, 0, height - POINT_ROW_HEIGHT);
}

export function getDropIndex(viewport: ListViewport, rowTop: number): number {
  const rowCenter = clampRowTop(viewport, rowTop) + POINT_ROW_HEIGHT / 2;
  return clamp(getRowIndex(viewport, rowCenter), 0, viewport.rowCount - 1);
}

/** The scroll offset for the next frame. The list scrolls faster the further the row is past an edge. */
export function getAutoScrollOffset(
  { rowCount, height, scrollOffset }: ListViewport,
  rowTop: number,
): number {
  const maxRowTop = height - POINT_ROW_HEIGHT - AUTO_SCROLL_MARGIN;
  const overshoot = rowTop - clamp(rowTop, AUTO_SCROLL_MARGIN, maxRowTop);
  const step = clamp(
    overshoot * AUTO_SCROLL_RATE,
    -MAX_AUTO_SCROLL_STEP,
    MAX_AUTO_SCROLL_STEP,
  );
  return clamp(scrollOffset + step, 0, rowCount * POINT_ROW_HEIGHT - height);
}
