import { createStore, type StoreApi } from 'zustand';
import { MAX_COMPARED_SESSION_COUNT } from '../domain/sessions/comparison';

interface SessionSelectionState {
  selectedIds: string[];
  /** Returns false, and changes nothing, when selecting `sessionId` would exceed the limit. */
  toggleSession: (sessionId: string) => boolean;
  /** Deselects the sessions that are not in `existingIds`. */
  retainSessions: (existingIds: readonly string[]) => void;
}

export function createSessionSelectionStore(): StoreApi<SessionSelectionState> {
  return createStore<SessionSelectionState>((setState, getState) => ({
    selectedIds: [],
    toggleSession: sessionId => {
      const { selectedIds } = getState();
      const nextIds = selectedIds.includes(sessionId)
        ? selectedIds.filter(id => id !== sessionId)
        : [...selectedIds, sessionId];
      const isAllowed = nextIds.length <= MAX_COMPARED_SESSION_COUNT;
      if (isAllowed) {
        setState({ selectedIds: nextIds });
      }
      return isAllowed;
    },
    retainSessions: existingIds =>
      setState(({ selectedIds }) => ({
        selectedIds: selectedIds.filter(id => existingIds.includes(id)),
      })),
  }));
}
