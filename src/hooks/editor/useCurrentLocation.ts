import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import type { LatLng } from '../../domain/geometry/types';
import { findCurrentPosition } from '../../lib/map/findCurrentPosition';
import { useEditorMessages } from './useEditorMessages';

interface LocationOptions {
  /** Whether opening the screen may show the system's permission prompt. */
  canPromptOnOpen: boolean;
  /** `isRequested` is true when the user asked for the position. */
  onPosition: (position: LatLng, isRequested: boolean) => void;
}

export interface CurrentLocation {
  position: LatLng | null;
  isDenied: boolean;
  /** True while a request by the user is pending. */
  isLocating: boolean;
  requestPosition: () => void;
  openSettings: () => void;
}

/** Finds the phone's position when the screen opens, and again once a denied permission is granted. */
export function useCurrentLocation({
  canPromptOnOpen,
  onPosition,
}: LocationOptions): CurrentLocation {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showMessage } = useEditorMessages();
  const [position, setPosition] = useState<LatLng | null>(null);
  const [isDenied, setIsDenied] = useState(false);
  const [isLocating, setIsLocating] = useState(false);
  const openSettings = () => void runtime.permissions.openSystemSettings();

  async function findPositionSilently(canPrompt: boolean): Promise<void> {
    const result = await findCurrentPosition(runtime, {
      canPrompt,
      onDenialChange: setIsDenied,
    });
    if (result.status === 'found') {
      setPosition(result.position);
      onPosition(result.position, false);
    }
  }

  async function findRequestedPosition(): Promise<void> {
    setIsLocating(true);
    const result = await findCurrentPosition(runtime, {
      canPrompt: true,
      onDenialChange: setIsDenied,
    });
    setIsLocating(false);
    if (result.status === 'found') {
      setPosition(result.position);
      onPosition(result.position, true);
    } else {
      showMessage({
        kind: 'error',
        message: t(`editor.location.${result.status}.message`),
        hint: t(`editor.location.${result.status}.hint`),
        action:
          result.status === 'notPermitted'
            ? {
                label: t('editor.location.openSettings'),
                onPress: openSettings,
              }
            : undefined,
      });
    }
  }

  const handleOpen = useEffectEvent(() =>
    findPositionSilently(canPromptOnOpen),
  );
  const handleReturn = useEffectEvent(() => findPositionSilently(false));

  useEffect(() => {
    void handleOpen();
  }, []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (isDenied && appState === 'active') {
        void handleReturn();
      }
    });
    return () => subscription.remove();
  }, [isDenied]);

  return {
    position,
    isDenied,
    isLocating,
    requestPosition: () => void findRequestedPosition(),
    openSettings,
  };
}
