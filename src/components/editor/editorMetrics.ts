import type { EdgeInsets } from 'react-native-safe-area-context';
import type { MapPadding } from '../../services/MapRenderer';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/metrics';

/** One row of floating controls, with the gap that separates it from the next. */
export const CONTROL_ROW_HEIGHT = MIN_TOUCH_SIZE + spacing.md;

/** Fixed, so that a position in the list maps to an index. Both lines fit at the largest font scale. */
export const POINT_ROW_HEIGHT = 64;

/** `RoutePanel` without its bottom padding. It does not grow with the font scale. */
const PANEL_CONTENT_HEIGHT = 124;

export function getPanelBottomPadding(insets: EdgeInsets): number {
  return Math.max(insets.bottom, spacing.lg);
}

/** The map's edges that the controls cover. An open sheet of `sheetHeight` replaces the lower ones. */
export function getEditorMapPadding(
  insets: EdgeInsets,
  mapHeight: number,
  sheetHeight: number | null,
): MapPadding {
  const controlsHeight =
    CONTROL_ROW_HEIGHT + PANEL_CONTENT_HEIGHT + getPanelBottomPadding(insets);
  const top = insets.top + 2 * CONTROL_ROW_HEIGHT;
  // The camera needs some area inside the padding, even when a sheet fills the screen.
  const maxBottom = Math.max(0, mapHeight - top - CONTROL_ROW_HEIGHT);
  return {
    top,
    right: insets.right,
    bottom: Math.min(sheetHeight ?? controlsHeight, maxBottom),
    left: insets.left,
  };
}
