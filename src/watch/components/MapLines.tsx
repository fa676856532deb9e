import type { ReactElement } from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { useFace } from '../hooks/useFace';
import { FACE_DIAMETER } from '../presentation/faceGeometry';
import {
  MAP_BOTTOM,
  MAP_TOP,
  type FacePoint,
  type MapScene,
} from '../presentation/mapScene';

/** The lines fade into the background behind the banner and the figures. */
const FADE_STOPS = [
  { y: MAP_TOP - 2, opacity: 1 },
  { y: MAP_TOP + 8, opacity: 0 },
  { y: MAP_BOTTOM - 10, opacity: 0 },
  { y: MAP_BOTTOM + 5, opacity: 1 },
];

export function MapLines({ scene }: { scene: MapScene }): ReactElement {
  const { colors, diameter } = useFace();
  return (
    <Svg
      width={diameter}
      height={diameter}
      viewBox={`0 0 ${FACE_DIAMETER} ${FACE_DIAMETER}`}
    >
      <Defs>
        <LinearGradient id="mapFade" x1={0} y1={0} x2={0} y2={1}>
          {FADE_STOPS.map(({ y, opacity }) => (
            <Stop
              key={y}
              offset={y / FACE_DIAMETER}
              stopColor={colors.background}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <G
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={6}
      >
        <Path
          d={formatPathData(scene.travelledLines)}
          stroke={colors.plannedLine}
        />
        <Path
          d={formatPathData(scene.remainingLines)}
          stroke={colors.routeLine}
        />
        <Path
          d={formatPathData([scene.returnLine])}
          stroke={scene.isOffRoute ? colors.warningText : colors.text}
          strokeDasharray={[1, 7]}
          strokeWidth={3}
        />
      </G>
      {scene.waypointDots.map(({ point, x, y, isNext }) => (
        <Circle
          key={point.id}
          cx={x}
          cy={y}
          r={isNext ? 5.5 : 3.5}
          fill={isNext ? colors.routeLine : colors.background}
          stroke={colors.routeLine}
          strokeWidth={2}
        />
      ))}
      <Rect width={FACE_DIAMETER} height={FACE_DIAMETER} fill="url(#mapFade)" />
    </Svg>
  );
}

function formatPathData(lines: FacePoint[][]): string {
  return lines
    .flatMap(line =>
      line.map(
        ({ x, y }, index) =>
          `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`,
      ),
    )
    .join('');
}
