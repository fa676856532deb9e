import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useToastScope } from '../../components/common/ToastProvider';
import { useRouteDraftStore } from '../../context/RouteDraftContext';
import type { LatLng } from '../../domain/geometry/types';
import type { Place } from '../../services/PlaceSearch';
import { useCurrentLocation, type CurrentLocation } from './useCurrentLocation';
import { useEditorCamera, type EditorCamera } from './useEditorCamera';
import { EDITOR_TOAST_SCOPE } from './useEditorMessages';
import { usePointInsertion, type PointInsertion } from './usePointInsertion';
import { usePointSheet, type PointSheetState } from './usePointSheet';

type EditorPanel = 'search' | 'layers' | 'tags' | 'pointList';

export interface RouteEditorState {
  camera: EditorCamera;
  location: CurrentLocation;
  insertion: PointInsertion;
  /** Independent of `panel`, so that closing a point returns to the point list. */
  pointSheet: PointSheetState;
  panel: EditorPanel | null;
  /** The search result that the map marks. */
  foundPlace: Place | null;
  openPanel: (panel: EditorPanel) => void;
  closePanel: () => void;
  showPlace: (place: Place) => void;
  addPlace: (place: Place) => void;
  startInsertion: (precedingPointId: string) => void;
  handleMapPress: (position: LatLng) => void;
}

/** Connects the editor's map, camera, search and sheets. The draft itself is in the draft store. */
export function useRouteEditor(isNewRoute: boolean): RouteEditorState {
  const store = useRouteDraftStore();
  const camera = useEditorCamera();
  const pointSheet = usePointSheet();
  const insertion = usePointInsertion(pointSheet.openNewMarker);
  const [panel, setPanel] = useState<EditorPanel | null>(null);
  const [foundPlace, setFoundPlace] = useState<Place | null>(null);
  const location = useCurrentLocation({
    canPromptOnOpen: isNewRoute,
    onPosition: (position, isRequested) => {
      if (isRequested) {
        camera.zoomToPosition(position);
      } else if (isNewRoute) {
        camera.suggestPosition(position);
      }
    },
  });

  useInsertionCentering(insertion.precedingPointId, camera);
  useToastScope(EDITOR_TOAST_SCOPE);

  function openPanel(nextPanel: EditorPanel): void {
    if (nextPanel !== 'search') {
      Keyboard.dismiss();
    }
    if (nextPanel === 'pointList') {
      camera.fitPositions(store.getState().geometry.points);
    }
    setPanel(nextPanel);
  }

  function closePanel(): void {
    Keyboard.dismiss();
    setPanel(null);
  }

  function showPlace(place: Place): void {
    closePanel();
    camera.zoomToPosition(place);
    setFoundPlace(place);
  }

  function addPlace(place: Place): void {
    closePanel();
    camera.zoomToPosition(place);
    setFoundPlace(null);
    const label = place.kind === 'marker' ? place.name : null;
    insertion.addPoint({ ...place, label });
  }

  function handleMapPress(position: LatLng): void {
    camera.markInteraction();
    if (panel === 'search' || Keyboard.isVisible()) {
      closePanel();
    } else {
      insertion.addPoint(position);
    }
  }

  return {
    camera,
    location,
    insertion,
    pointSheet,
    panel,
    foundPlace,
    openPanel,
    closePanel,
    showPlace,
    addPlace,
    handleMapPress,
    startInsertion: precedingPointId => {
      closePanel();
      insertion.startInsertion(precedingPointId);
    },
  };
}

/** Centers the highlighted point once its sheet has closed, clear of the insertion banner. */
function useInsertionCentering(
  precedingPointId: string | null,
  camera: EditorCamera,
): void {
  const store = useRouteDraftStore();
  const isInserting = precedingPointId !== null;
  const centerPoint = useEffectEvent(() => {
    const { points } = store.getState().geometry;
    const point = points.find(({ id }) => id === precedingPointId);
    if (point) {
      camera.panToPosition(point);
    }
  });
  useEffect(() => centerPoint(), [isInserting]);
}
