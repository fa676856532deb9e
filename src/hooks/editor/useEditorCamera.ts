import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { AppMapCamera } from '../../components/map/useMapCamera';
import { useSettingsStore } from '../../context/SettingsContext';
import { WORLD_REGION } from '../../domain/geometry/cameraFit';
import type { LatLng, MapRegion } from '../../domain/geometry/types';
import { useWriteMutation } from '../common/useWriteMutation';

const STREET_ZOOM = 15;

export interface EditorCamera {
  cameraRef: RefObject<AppMapCamera | null>;
  initialRegion: MapRegion;
  trackRegion: (region: MapRegion, cause: { isGesture: boolean }) => void;
  /** Records that the user has started to work on the map. */
  markInteraction: () => void;
  /** Like `zoomToPosition`, but does nothing once the user has started to work on the map. */
  suggestPosition: (position: LatLng) => void;
  zoomToPosition: (position: LatLng) => void;
  panToPosition: (position: LatLng) => void;
  fitPositions: (positions: readonly LatLng[]) => void;
}

/** Starts on the last viewed region, and stores the region when the screen closes. */
export function useEditorCamera(): EditorCamera {
  const savedRegion = useSettingsStore(
    state => state.settings.lastMapRegion ?? WORLD_REGION,
  );
  const [initialRegion] = useState(savedRegion);
  const cameraRef = useRef<AppMapCamera>(null);
  const regionRef = useRef(initialRegion);
  const hasInteractedRef = useRef(false);
  useRegionSaving(regionRef, savedRegion);

  return useMemo(() => {
    function markInteraction(): void {
      hasInteractedRef.current = true;
    }

    function moveCamera({ lat, lng }: LatLng, minZoom: number): void {
      markInteraction();
      const zoom = Math.max(minZoom, regionRef.current.zoom);
      cameraRef.current?.moveToRegion({ lat, lng, zoom });
      // The map reports a region only when its animation ends, and another move can start sooner.
      regionRef.current = { lat, lng, zoom };
    }

    return {
      cameraRef,
      initialRegion,
      markInteraction,
      trackRegion: (region, { isGesture }) => {
        regionRef.current = region;
        hasInteractedRef.current ||= isGesture;
      },
      suggestPosition: position => {
        if (!hasInteractedRef.current) {
          moveCamera(position, STREET_ZOOM);
        }
      },
      zoomToPosition: position => moveCamera(position, STREET_ZOOM),
      panToPosition: position => moveCamera(position, 0),
      fitPositions: positions => {
        if (positions.length > 1) {
          cameraRef.current?.fitPositions(positions);
        }
      },
    };
  }, [initialRegion]);
}

function useRegionSaving(
  regionRef: RefObject<MapRegion>,
  savedRegion: MapRegion,
): void {
  const navigation = useNavigation();
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const { mutate: saveSettings } = useWriteMutation({
    allowsOverlap: true,
    operationName: 'Map region save',
    mutationFn: updateSettings,
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (regionRef.current !== savedRegion) {
          saveSettings({ lastMapRegion: regionRef.current });
        }
      }),
    [navigation, regionRef, savedRegion, saveSettings],
  );
}
