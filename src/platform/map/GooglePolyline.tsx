import { useMemo, type ReactElement } from 'react';
import { Polyline } from 'react-native-maps';
import type { MapPolylineProps } from '../../services/MapRenderer';
import { toCoordinate } from './coordinates';

export function GooglePolyline({
  positions,
  color,
  opacity = 1,
  width,
  zIndex,
}: MapPolylineProps): ReactElement | null {
  const coordinates = useMemo(() => positions.map(toCoordinate), [positions]);
  // On iOS, an empty `coordinates` leaves the previous line drawn.
  if (coordinates.length < 2) {
    return null;
  }
  const alphaHex = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color + alphaHex}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      tappable={false}
      zIndex={zIndex}
    />
  );
}
