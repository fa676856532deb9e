import type L from 'leaflet';
import { createContext } from 'react';
import { useRequiredContext } from '../../src/components/common/useRequiredContext';

export const LeafletMapContext = createContext<L.Map | null>(null);

export function useLeafletMap(): L.Map {
  return useRequiredContext(LeafletMapContext, 'LeafletCanvas');
}
