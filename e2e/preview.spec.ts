import { expect, test } from '@playwright/test';
import { createGpx, createGpxTrack, createZigzag } from '../test/factories/gpx';
import { createTextFile } from './support/createTextFile';
import { openPreview } from './support/openPreview';

/** Several times the interval at which the preview stores its databases. */
const PERSISTENCE_DELAY_MS = 1500;

test('makes no request beyond its own origin', async ({ page, baseURL }) => {
  const requestedOrigins = new Set<string>();
  page.on('request', request =>
    requestedOrigins.add(new URL(request.url()).origin),
  );
  await page.route(
    url => url.origin !== baseURL,
    route => route.abort(),
  );
  const { phone } = await openPreview(page);

  await phone.pressControl(/Conservatory Loop/);
  await phone.pressControl('Edit');
  await phone.getMap().locator('.leaflet-tile-loaded').first().waitFor();

  expect([...requestedOrigins]).toEqual([baseURL]);
});

test('opens with sample data on the first visit', async ({ page }) => {
  await page.goto('/');

  await expect(
    page.getByRole('button', { name: /Panhandle Tempo/ }),
  ).toBeVisible();
});

test('keeps a change across a reload', async ({ page }) => {
  const { phone, watch } = await openPreview(page);
  await phone.pressControl(/Panhandle Tempo/);
  await phone.pressControl('Send to watch');
  await phone.getText('On watch').waitFor();
  await page.waitForTimeout(PERSISTENCE_DELAY_MS);

  await page.reload();

  await expect(phone.getControl(/Panhandle Tempo/)).toContainText('On watch');
  await expect(watch.getControl(/Panhandle Tempo/)).toBeVisible();
});

test('resets both devices to a fresh install', async ({ page }) => {
  const { phone, watch, panel } = await openPreview(page);

  await panel.pressButton('Empty');

  await expect(phone.getText('No routes yet')).toBeVisible();
  await expect(watch.getText('Send a route from your phone')).toBeVisible();
});

test('Escape collapses the map before it leaves the screen', async ({
  page,
}) => {
  const { phone } = await openPreview(page);
  await phone.pressControl(/Conservatory Loop/);
  await phone.pressControl('Expand map');

  await phone.pressSystemBack();
  await expect(phone.getControl('Expand map')).toBeVisible();
  await phone.pressSystemBack();

  await expect(phone.getControl('Routes', 'heading')).toBeVisible();
});

test('Escape leaves the editor', async ({ page }) => {
  const { phone } = await openPreview(page, { data: 'empty' });
  await phone.pressControl('New route');

  await phone.pressSystemBack();

  await expect(phone.getText('No routes yet')).toBeVisible();
});

test('the whole phone is in view in a laptop-sized window', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });

  const { phone } = await openPreview(page, { data: 'empty' });

  await expect(phone.root).toBeInViewport({ ratio: 1 });
});

test('a right swipe on the watch goes back', async ({ page }) => {
  const { watch } = await openPreview(page);
  await watch.pressControl(/Conservatory Loop/);

  await watch.dragElement(watch.getControl('Start'), { x: 70, y: 0 });

  await expect(watch.getText('Routes')).toBeVisible();
});

test('the phone fills a phone-sized window', async ({ page }) => {
  const size = { width: 375, height: 700 };
  await page.setViewportSize(size);

  const { phone } = await openPreview(page);

  expect(await phone.root.boundingBox()).toEqual({ x: 0, y: 0, ...size });
});

test('reads a picked file that has the name of the previous one', async ({
  page,
}) => {
  const { phone } = await openPreview(page, { data: 'empty' });
  const gpx = createGpx(createGpxTrack([createZigzag(5, 50)]));
  await phone.pressControl('Import GPX');
  await phone.pickFile('Choose a file', createTextFile('race.gpx', ''));
  await phone.getText('This file is empty').waitFor();

  await phone.pickFile('Choose another file', createTextFile('race.gpx', gpx));

  await expect(phone.getControl('Save route')).toBeVisible();
});
