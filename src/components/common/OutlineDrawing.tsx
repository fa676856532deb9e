import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import {
  OUTLINE_SIZE,
  type RouteOutline,
} from '../../domain/routes/routeOutline';
import { useTheme } from '../../styles/theme';

const START_RADIUS_RATIO = 1.5;

interface OutlineDrawingProps {
  outline: RouteOutline;
  /** The side of the square, in points. */
  size: number;
  strokeWidth?: number;
}

/** A route's shape, with a dot at its start. */
export function OutlineDrawing({
  outline,
  size,
  strokeWidth = 3,
}: OutlineDrawingProps): ReactElement {
  const { colors } = useTheme();
  const startRadius = strokeWidth * START_RADIUS_RATIO;
  const scale = (size - 2 * startRadius) / OUTLINE_SIZE;
  const vertices = outline.map(({ x, y }) => ({
    x: startRadius + x * scale,
    y: startRadius + y * scale,
  }));
  const start = vertices.at(0);

  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Polyline
          points={vertices.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.routeLine}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={strokeWidth}
        />
        {start && (
          <Circle
            cx={start.x}
            cy={start.y}
            r={startRadius}
            fill={colors.routeLine}
          />
        )}
      </Svg>
    </View>
  );
}
