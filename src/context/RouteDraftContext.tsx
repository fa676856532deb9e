import {
  createContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../components/common/useRequiredContext';
import type { RouteDraft } from '../domain/routes/types';
import {
  createRouteDraftStore,
  type RouteDraftState,
  type RouteDraftStore,
} from '../stores/routeDraftStore';

const RouteDraftContext = createContext<RouteDraftStore | null>(null);

interface RouteDraftProviderProps {
  /** Read on the first render only. */
  initialDraft: RouteDraft;
  children: ReactNode;
}

export function RouteDraftProvider({
  initialDraft,
  children,
}: RouteDraftProviderProps): ReactElement {
  const [store] = useState(() => createRouteDraftStore(initialDraft));
  return <RouteDraftContext value={store}>{children}</RouteDraftContext>;
}

/** For handlers that read the latest state without subscribing to it. */
export function useRouteDraftStore(): RouteDraftStore {
  return useRequiredContext(RouteDraftContext, 'RouteDraftProvider');
}

export function useRouteDraft<Selection>(
  selectState: (state: RouteDraftState) => Selection,
): Selection {
  return useStore(useRouteDraftStore(), selectState);
}
