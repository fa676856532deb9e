import { memo, type ReactElement } from 'react';
import { RouteLine, type RouteLineProps } from './RouteLine';
import { RoutePins } from './RoutePins';

/** A route that is not being edited: its line, and its pins without the waypoint dots. */
export const RouteOverlay = memo(
  ({ route, variant }: RouteLineProps): ReactElement => (
    <>
      <RouteLine route={route} variant={variant} />
      <RoutePins
        route={route}
        kinds={
          variant === 'planned' ? ['checkpoint'] : ['checkpoint', 'marker']
        }
      />
    </>
  ),
);
