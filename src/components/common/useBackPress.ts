import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import type { BackButton } from '../../services/BackButton';

export const BackButtonContext = createContext<BackButton | null>(null);

/** While `isActive`, the system back action calls `onPress` and does not leave the screen. */
export function useBackPress(isActive: boolean, onPress: () => void): void {
  const backButton = useContext(BackButtonContext);
  const handlePress = useEffectEvent(onPress);

  useEffect(
    () =>
      isActive ? backButton?.interceptPress(() => handlePress()) : undefined,
    [backButton, isActive],
  );
}
