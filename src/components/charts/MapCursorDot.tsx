import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { MapCursorStore } from '../../stores/mapCursorStore';
import { useTheme } from '../../styles/theme';
import { PositionDot } from '../map/PositionDot';

/** Marks the position of the sample that is selected in a chart of one series. */
export function MapCursorDot({
  mapCursor,
}: {
  mapCursor: MapCursorStore;
}): ReactElement | null {
  const { colors } = useTheme();
  const position = useStore(mapCursor, state =>
    Object.values(state.positionsBySeriesId).at(0),
  );
  return position === undefined ? null : (
    <PositionDot position={position} color={colors.inverseSurface} />
  );
}
