import { memo, type ReactElement } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import type { LatLng } from '../../domain/geometry/types';
import { zIndexes } from './mapConstants';

const TRACK_WIDTH = 4;

interface TrackLineProps {
  /** One segment of a recorded track. */
  positions: readonly LatLng[];
  color: string;
}

export const TrackLine = memo(
  ({ positions, color }: TrackLineProps): ReactElement => {
    const { Polyline } = useRuntime().mapRenderer;
    return (
      <Polyline
        positions={positions}
        color={color}
        width={TRACK_WIDTH}
        zIndex={zIndexes.trackLine}
      />
    );
  },
);
