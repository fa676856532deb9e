import { expect, test, type Page } from '@playwright/test';
import {
  createGpx,
  createGpxTrack,
  createLinePoints,
} from '../test/factories/gpx';
import { createTextFile } from './support/createTextFile';
import { measureElement } from './support/DeviceScreen';
import { openPreview } from './support/openPreview';

test('fits the point kinds into a phone 360 wide at 130% text', async ({
  browser,
}) => {
  const page = await browser.newPage({ isMobile: true });
  const { phone } = await openPreview(page, {
    data: 'empty',
    phone: 360,
    text: 130,
  });

  await phone.pressControl('New route');

  const overflowWidth = await phone.root
    .getByRole('radiogroup')
    .evaluate(group => group.scrollWidth - group.clientWidth);
  expect(overflowWidth).toBe(0);
});

test('fits a marker at the top of a route below the live distance', async ({
  page,
}) => {
  const { phone } = await openPreview(page, { data: 'extreme', phone: 360 });
  await phone.pressControl(/Wednesday Midwinter/);

  await phone.pressControl('Edit');

  await phone.getControl('Save').waitFor();
  const distancePill = await measureElement(phone.root.getByRole('status'));
  const markerLabel = phone.getMap().getByText(/^Windmill Meadow/);
  await expect
    .poll(async () => (await measureElement(markerLabel)).y)
    .toBeGreaterThan(distancePill.y + distancePill.height);
});

test.describe('importing three lines on a phone 360 wide', () => {
  async function previewImport(page: Page) {
    const { phone } = await openPreview(page, { data: 'empty', phone: 360 });
    const tracks = [3000, 2000, 1000].map(offsetM =>
      createGpxTrack(
        [createLinePoints([0, offsetM], [offsetM, offsetM])],
        'Club run along the river',
      ),
    );
    await phone.pressControl('Import GPX');
    await phone.pickFile(
      'Choose a file',
      createTextFile('runs.gpx', createGpx(tracks.join(''))),
    );
    return phone;
  }

  test('keeps the first line in view when the second is chosen', async ({
    page,
  }) => {
    const phone = await previewImport(page);

    await phone.pressControl(/^2\.00 km/, 'radio');

    await expect(phone.getControl(/^3\.00 km/, 'radio')).toBeInViewport({
      ratio: 1,
    });
  });

  test('shows the whole error of a missing name', async ({ page }) => {
    const phone = await previewImport(page);

    await phone.getControl('Route name', 'textbox').clear();

    await expect(phone.getText('A route needs a name.')).toBeInViewport({
      ratio: 1,
    });
  });
});
