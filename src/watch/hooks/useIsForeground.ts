import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Listener, Unsubscribe } from '../../services/Emitter';

function subscribeToAppState(listener: Listener): Unsubscribe {
  const subscription = AppState.addEventListener('change', () => listener());
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
}
