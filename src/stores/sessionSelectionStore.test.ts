import { createSessionSelectionStore } from './sessionSelectionStore';

function createStoreWithSelection(...sessionIds: string[]) {
  const store = createSessionSelectionStore();
  sessionIds.forEach(sessionId => store.getState().toggleSession(sessionId));
  return store;
}

it('deselects a session of a full selection', () => {
  const store = createStoreWithSelection('a', 'b', 'c', 'd');

  store.getState().toggleSession('b');

  expect(store.getState().selectedIds).toEqual(['a', 'c', 'd']);
});

it('deselects a session that no longer exists', () => {
  const store = createStoreWithSelection('a', 'b');

  store.getState().retainSessions(['b', 'c']);

  expect(store.getState().selectedIds).toEqual(['b']);
});
