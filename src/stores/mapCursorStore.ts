import { createStore, type StoreApi } from 'zustand';
import type { LatLng } from '../domain/geometry/types';

interface MapCursorState {
  /** The position of each series' selected sample. Empty without a selection. */
  positionsBySeriesId: Partial<Record<string, LatLng>>;
}

/** Connects a screen's charts to its map, so that a drag re-renders only the map's markers. */
export type MapCursorStore = StoreApi<MapCursorState>;

export function createMapCursorStore(): MapCursorStore {
  return createStore<MapCursorState>(() => ({ positionsBySeriesId: {} }));
}
