import {
  createContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useRequiredContext } from '../components/common/useRequiredContext';
import { UnitContext } from '../i18n/useQuantityFormatter';
import {
  createSettingsStore,
  type SettingsState,
} from '../stores/settingsStore';
import { useRuntime } from './RuntimeContext';
import { ThemeProvider } from './ThemeProvider';

const SettingsContext = createContext<StoreApi<SettingsState> | null>(null);

/** Provides the settings, and the theme and distance unit that follow from them. */
export function SettingsProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const runtime = useRuntime();
  const [store] = useState(() => createSettingsStore(runtime));
  const { unit, themePreference } = useStore(store, state => state.settings);

  return (
    <SettingsContext value={store}>
      <UnitContext value={unit}>
        <ThemeProvider preference={themePreference}>{children}</ThemeProvider>
      </UnitContext>
    </SettingsContext>
  );
}

export function useSettingsStore<Selection>(
  selectState: (state: SettingsState) => Selection,
): Selection {
  return useStore(
    useRequiredContext(SettingsContext, 'SettingsProvider'),
    selectState,
  );
}
