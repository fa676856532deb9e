import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { RouteDraft, RouteGeometry } from '../domain/routes/types';

const MAX_UNDO_STEP_COUNT = 500;

type GeometryEdit = (geometry: RouteGeometry) => RouteGeometry;

/** Undo and redo cover the points and the loop. They leave the name and the tags alone. */
export interface RouteDraftState {
  name: string;
  tags: readonly string[];
  geometry: RouteGeometry;
  /** The result of a drag that has not ended. */
  previewGeometry: RouteGeometry | null;
  undoStack: readonly RouteGeometry[];
  redoStack: readonly RouteGeometry[];
  setName: (name: string) => void;
  setTags: (tags: readonly string[]) => void;
  previewEdit: (edit: GeometryEdit) => void;
  /** Ends the preview. An `edit` that changes something is one undo step. */
  commitEdit: (edit: GeometryEdit) => void;
  undoEdit: () => void;
  redoEdit: () => void;
}

export type RouteDraftStore = StoreApi<RouteDraftState>;

export function createRouteDraftStore(draft: RouteDraft): RouteDraftStore {
  return createStore<RouteDraftState>((setState, getState) => ({
    name: draft.name,
    tags: draft.tags,
    geometry: { points: draft.points, loop: draft.loop },
    previewGeometry: null,
    undoStack: [],
    redoStack: [],
    setName: name => setState({ name }),
    setTags: tags => setState({ tags }),
    previewEdit: edit =>
      setState({ previewGeometry: edit(getState().geometry) }),
    commitEdit: edit =>
      setState(state => ({ ...applyEdit(state, edit), previewGeometry: null })),
    undoEdit: () => setState(applyUndo),
    redoEdit: () => setState(applyRedo),
  }));
}

export function selectDraft({
  name,
  tags,
  geometry,
}: RouteDraftState): RouteDraft {
  return { name, tags, ...geometry };
}

/** The geometry that the line and the distance show. */
export function selectLiveGeometry(state: RouteDraftState): RouteGeometry {
  return state.previewGeometry ?? state.geometry;
}

function applyEdit(
  { geometry, undoStack }: RouteDraftState,
  edit: GeometryEdit,
): Partial<RouteDraftState> {
  const nextGeometry = edit(geometry);
  if (
    nextGeometry.loop === geometry.loop &&
    shallow(nextGeometry.points, geometry.points)
  ) {
    return {};
  }
  return {
    geometry: nextGeometry,
    undoStack: [...undoStack, geometry].slice(-MAX_UNDO_STEP_COUNT),
    redoStack: [],
  };
}

function applyUndo({
  geometry,
  undoStack,
  redoStack,
}: RouteDraftState): Partial<RouteDraftState> {
  if (undoStack.length === 0) {
    return {};
  }
  return {
    geometry: undoStack.at(-1),
    undoStack: undoStack.slice(0, -1),
    redoStack: [...redoStack, geometry],
  };
}

function applyRedo({
  geometry,
  undoStack,
  redoStack,
}: RouteDraftState): Partial<RouteDraftState> {
  if (redoStack.length === 0) {
    return {};
  }
  return {
    geometry: redoStack.at(-1),
    undoStack: [...undoStack, geometry],
    redoStack: redoStack.slice(0, -1),
  };
}
