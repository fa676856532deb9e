import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';
import type { ImageRequireSource } from 'react-native';
import type { LatLng, MapRegion } from '../domain/geometry/types';

export const MAP_LAYERS = ['standard', 'terrain', 'satellite'] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapCamera {
  moveToRegion(region: MapRegion, options: { isAnimated: boolean }): void;
}

export interface MapCanvasProps {
  cameraRef: Ref<MapCamera>;
  /** A region's position is the center of the area inside `padding`. */
  initialRegion: MapRegion;
  /** The edges that panels cover. The provider's logo stays inside them. */
  padding: MapPadding;
  layer: MapLayer;
  accessibilityLabel: string;
  onPress?: (position: LatLng) => void;
  /** Called once the camera has stopped moving. */
  onRegionChange: (region: MapRegion, cause: { isGesture: boolean }) => void;
  children?: ReactNode;
}

export interface MapPolylineProps {
  positions: readonly LatLng[];
  /** #RRGGBB. */
  color: string;
  opacity?: number;
  width: number;
  zIndex: number;
}

export interface MapMarkerProps {
  position: LatLng;
  /** The point of the marker that sits on `position`, as fractions of its size. */
  anchor: { x: number; y: number };
  zIndex: number;
  /** A marker draws either `image` or `children`. Images are much cheaper on Android. */
  image?: ImageRequireSource;
  children?: ReactElement;
  /** Android draws `children` into a bitmap once, and again when this value changes. */
  appearanceKey?: string;
  rotationDeg?: number;
  accessibilityLabel?: string;
  onPress?: () => void;
  /** Makes the marker draggable after a long press. Called on release after movement. */
  onDragEnd?: (position: LatLng) => void;
  onDrag?: (position: LatLng) => void;
  /** Called in place of `onDragEnd` when a draggable marker is released without movement. */
  onLongPress?: () => void;
}

/** `Polyline` and `Marker` are rendered at any depth inside `Canvas`. */
export interface MapRenderer {
  Canvas: ComponentType<MapCanvasProps>;
  Polyline: ComponentType<MapPolylineProps>;
  Marker: ComponentType<MapMarkerProps>;
}
