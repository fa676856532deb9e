import { expect, type Page } from '@playwright/test';
import type { PreviewOptions } from '../../dev/previewOptions';
import { ControlPanel } from './ControlPanel';
import { DeviceScreen } from './DeviceScreen';
import { PhoneScreen } from './PhoneScreen';

const STARTUP_TIMEOUT_MS = 60_000;

export interface OpenPreviewOptions extends Partial<PreviewOptions> {
  colorScheme?: 'light' | 'dark';
}

export type Preview = Awaited<ReturnType<typeof openPreview>>;

/** By default with sample data and a frozen clock. An uncaught error in the page fails the test. */
export async function openPreview(
  page: Page,
  { colorScheme = 'light', ...options }: OpenPreviewOptions = {},
) {
  page.on('pageerror', error => expect.soft(error).toBeUndefined());
  await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
  const query = new URLSearchParams(
    Object.entries({ data: 'sample', speed: 0, ...options }).map(
      ([name, value]) => [name, String(value)],
    ),
  );
  await page.goto(`/?${query.toString()}`);

  const getRegion = (name: string) =>
    page.getByRole('region', { name, exact: true });
  await getRegion('Phone').waitFor({ timeout: STARTUP_TIMEOUT_MS });
  return {
    page,
    phone: new PhoneScreen(getRegion('Phone')),
    watch: new DeviceScreen(getRegion('Watch')),
    panel: new ControlPanel(getRegion('Controls')),
    /** Newest first. */
    haptics: getRegion('Haptics').getByRole('listitem'),
  };
}
