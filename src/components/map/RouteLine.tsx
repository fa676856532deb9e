import { memo, useMemo, type ReactElement } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { getPathLine } from '../../domain/routes/routePath';
import type { RouteGeometry } from '../../domain/routes/types';
import { useTheme } from '../../styles/theme';
import { zIndexes } from './mapConstants';
import { RouteChevrons } from './RouteChevrons';

const LINE_WIDTH = 5;
const CASING_WIDTH = 8;
const PLANNED_LINE_WIDTH = 9;
const PLANNED_LINE_OPACITY = 0.6;

export interface RouteLineProps {
  route: RouteGeometry;
  /** `planned` is the grey line beneath a recorded track. */
  variant?: 'route' | 'planned';
}

export const RouteLine = memo(
  ({
    route: { points, loop },
    variant = 'route',
  }: RouteLineProps): ReactElement => {
    const { Polyline } = useRuntime().mapRenderer;
    const { colors } = useTheme();
    const line = useMemo(() => getPathLine({ points, loop }), [points, loop]);

    if (variant === 'planned') {
      return (
        <Polyline
          positions={line}
          color={colors.plannedLine}
          opacity={PLANNED_LINE_OPACITY}
          width={PLANNED_LINE_WIDTH}
          zIndex={zIndexes.plannedLine}
        />
      );
    }
    return (
      <>
        <Polyline
          positions={line}
          color={colors.routeCasing}
          width={CASING_WIDTH}
          zIndex={zIndexes.routeCasing}
        />
        <Polyline
          positions={line}
          color={colors.routeLine}
          width={LINE_WIDTH}
          zIndex={zIndexes.routeLine}
        />
        <RouteChevrons line={line} />
      </>
    );
  },
);
