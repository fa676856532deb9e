import { useEffect } from 'react';
import { i18n } from '../../src/i18n/i18n';
import type { Devices } from '../services/createDevices';

/** Escape is the watch's back action while the pointer is over it, and otherwise the phone's. */
export function useEscapeAsBack({ phone, watch }: Devices): void {
  useEffect(() => {
    function handleKeyDown({ key }: KeyboardEvent): void {
      if (key !== 'Escape') {
        return;
      }
      if (document.querySelector('.watch:hover')) {
        watch.backButton.pressBack();
      } else if (phone.backButton.isIntercepted) {
        phone.backButton.pressBack();
      } else {
        pressOnScreenBackButton();
      }
    }
    // A text input stops the propagation of its key events.
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () =>
      window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [phone, watch]);
}

/** React Navigation listens to the system back action only on Android. */
function pressOnScreenBackButton(): void {
  const labels: unknown[] = [i18n.t('common.back'), i18n.t('editor.close')];
  [...document.querySelectorAll<HTMLElement>('.phone button')]
    .find(
      button => labels.includes(button.ariaLabel) && button.checkVisibility(),
    )
    ?.click();
}
