import { createContext } from 'react';
import type { MapViewport } from '../../domain/geometry/mapViewport';
import { useRequiredContext } from '../common/useRequiredContext';

export const MapViewportContext = createContext<MapViewport | null>(null);

export function useMapViewport(): MapViewport {
  return useRequiredContext(MapViewportContext, 'AppMap');
}
