import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type Ref,
} from 'react';
import { WORLD_REGION } from '../../domain/geometry/cameraFit';
import type { LatLng, MapRegion, MapSize } from '../../domain/geometry/types';
import type { MapCamera, MapCanvasProps } from '../../services/MapRenderer';
import { useIsMotionReduced } from '../common/ReducedMotionProvider';
import { computePinFitRegion } from './computePinFitRegion';

export interface AppMapCamera {
  moveToRegion(region: MapRegion): void;
  /** Keeps `positions` in view through size and padding changes, until the camera is moved. */
  fitPositions(positions: readonly LatLng[]): void;
}

export interface MapCameraOptions {
  cameraRef?: Ref<AppMapCamera>;
  /** Kept in view until the user or `cameraRef` moves the camera. */
  fitPositions?: readonly LatLng[];
  /** Used without `fitPositions`. The default is the world. */
  initialRegion?: MapRegion;
  onRegionChange?: MapCanvasProps['onRegionChange'];
}

type CameraMode =
  | { type: 'fitProp' }
  | { type: 'fitRequest'; positions: readonly LatLng[] }
  | { type: 'free'; positions?: undefined };

interface MapCameraState {
  region: MapRegion;
  canvasProps: Pick<
    MapCanvasProps,
    'cameraRef' | 'initialRegion' | 'onRegionChange'
  >;
}

export function useMapCamera(
  { cameraRef, fitPositions, initialRegion, onRegionChange }: MapCameraOptions,
  { width, height }: MapSize,
): MapCameraState {
  const isMotionReduced = useIsMotionReduced();
  const canvasCameraRef = useRef<MapCamera>(null);
  const [mode, setMode] = useState<CameraMode>({ type: 'fitProp' });
  const positions = mode.type === 'fitProp' ? fitPositions : mode.positions;
  const fitRegion = useMemo(
    () => positions && computePinFitRegion(positions, { width, height }),
    [positions, width, height],
  );
  const [firstRegion] = useState(fitRegion ?? initialRegion ?? WORLD_REGION);
  const [region, setRegion] = useState(firstRegion);

  const applyFit = useEffectEvent((target: MapRegion) =>
    canvasCameraRef.current?.moveToRegion(target, {
      isAnimated: mode.type === 'fitRequest' && !isMotionReduced,
    }),
  );
  useEffect(() => {
    if (fitRegion) {
      applyFit(fitRegion);
    }
  }, [fitRegion]);

  useImperativeHandle(cameraRef, () => ({
    moveToRegion: target => {
      setMode({ type: 'free' });
      canvasCameraRef.current?.moveToRegion(target, {
        isAnimated: !isMotionReduced,
      });
    },
    fitPositions: requestedPositions =>
      setMode({ type: 'fitRequest', positions: requestedPositions }),
  }));

  return {
    region,
    canvasProps: {
      cameraRef: canvasCameraRef,
      initialRegion: firstRegion,
      onRegionChange: (nextRegion, cause) => {
        if (cause.isGesture) {
          setMode({ type: 'free' });
        }
        setRegion(nextRegion);
        onRegionChange?.(nextRegion, cause);
      },
    },
  };
}
