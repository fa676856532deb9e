import { test } from '@playwright/test';
import { defineScreenshots } from '../support/defineScreenshots';
import { openPreview } from '../support/openPreview';

defineScreenshots('expanded map', {}, async ({ phone, captureScreen }) => {
  await phone.pressControl(/Buena Vista Climb/);
  await captureScreen('map-collapsed');
  await phone.pressControl('Expand map');
  await captureScreen('map-expanded');
  await phone.pressControl('Map layers');
  await phone.pressControl('Terrain', 'radio');
  await phone.pressControl('Map layers');
  await captureScreen('map-layers');
  await phone.pressControl('Satellite', 'radio');
  await captureScreen('map-satellite');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`preview page ${colorScheme}`, async ({ page }) => {
    const { phone, watch, panel } = await openPreview(page, { colorScheme });
    await phone.pressControl(/Conservatory Loop/);
    await watch.pressControl(/Conservatory Loop/);
    await watch.pressControl('Start');
    await panel.advanceTime(290);
    await page.screenshot({ path: `screenshots/preview-${colorScheme}.png` });
  });
}
