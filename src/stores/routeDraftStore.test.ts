import { createRoute } from '../../test/factories/routes';
import {
  reorderPoint,
  reverseRoute,
  toggleLoop,
} from '../domain/routes/routeEditing';
import {
  createRouteDraftStore,
  selectDraft,
  selectLiveGeometry,
} from './routeDraftStore';

const route = createRoute();

it('undoes the latest edit only', () => {
  const store = createRouteDraftStore(route);
  store.getState().commitEdit(toggleLoop);
  store.getState().commitEdit(geometry => reorderPoint(geometry, 0, 1));

  store.getState().undoEdit();

  expect(store.getState().geometry).toEqual({
    points: route.points,
    loop: true,
  });
});

it('redoes an undone edit', () => {
  const store = createRouteDraftStore(route);
  store.getState().commitEdit(toggleLoop);
  store.getState().undoEdit();

  store.getState().redoEdit();

  expect(store.getState().geometry.loop).toBe(true);
});

it('cannot redo after a new edit', () => {
  const store = createRouteDraftStore(route);
  store.getState().commitEdit(toggleLoop);
  store.getState().undoEdit();
  store.getState().commitEdit(reverseRoute);

  store.getState().redoEdit();

  expect(store.getState().geometry.loop).toBe(false);
});

it('ignores undo when nothing was edited', () => {
  const store = createRouteDraftStore(route);

  store.getState().undoEdit();

  expect(store.getState().geometry.points).toEqual(route.points);
});

it('keeps the name when an edit is undone', () => {
  const store = createRouteDraftStore(route);
  store.getState().commitEdit(toggleLoop);
  store.getState().setName('Hill Repeats');

  store.getState().undoEdit();

  expect(store.getState().name).toBe('Hill Repeats');
});

it('adds no undo step for an edit that changes nothing', () => {
  const store = createRouteDraftStore(route);

  store.getState().commitEdit(geometry => reorderPoint(geometry, 1, 1));

  expect(store.getState().undoStack).toEqual([]);
});

it('keeps at most 500 undo steps', () => {
  const store = createRouteDraftStore(route);

  for (let index = 0; index < 501; index += 1) {
    store.getState().commitEdit(toggleLoop);
  }

  expect(store.getState().undoStack).toHaveLength(500);
});

it('shows a previewed edit without putting it in the draft', () => {
  const store = createRouteDraftStore(route);

  store.getState().previewEdit(toggleLoop);

  expect(selectLiveGeometry(store.getState()).loop).toBe(true);
  expect(selectDraft(store.getState()).loop).toBe(false);
});

it('ends the preview when an edit is committed', () => {
  const store = createRouteDraftStore(route);
  store.getState().previewEdit(toggleLoop);

  store.getState().commitEdit(reverseRoute);

  expect(selectLiveGeometry(store.getState()).loop).toBe(false);
});
