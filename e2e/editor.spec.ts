import { expect, test, type Page } from '@playwright/test';
import { measureElement } from './support/DeviceScreen';
import { openPreview } from './support/openPreview';
import { getPointRows, holdPointRow } from './support/pointList';

/** Draws Start, Checkpoint 1, a waypoint and Finish. */
async function drawRoute(page: Page) {
  const { phone } = await openPreview(page, { data: 'empty' });
  await phone.pressControl('New route');
  await phone.getPin('Your location').waitFor();
  await phone.tapMap(0.2, 0.3);
  await phone.tapMap(0.6, 0.3);
  await phone.pressControl('Waypoint', 'radio');
  await phone.tapMap(0.7, 0.6);
  await phone.pressControl('Checkpoint', 'radio');
  await phone.tapMap(0.2, 0.6);

  const summary = phone.root.getByRole('status');
  await expect(summary).toContainText('4 points');
  return { phone, summary, initialText: (await summary.textContent()) ?? '' };
}

/** A loop with more points than the list can show. The last one is the marker "Water". */
async function openSampleRoute(page: Page) {
  const { phone } = await openPreview(page);
  await phone.pressControl(/Conservatory Loop/);
  await phone.pressControl('Edit');
  return phone;
}

test('dragging a pin updates the distance before the release', async ({
  page,
}) => {
  const { phone, summary, initialText } = await drawRoute(page);

  await phone.getPin('Checkpoint 1').hover();
  await page.mouse.down();
  await phone.getMap().hover({ position: { x: 350, y: 300 } });

  await expect(summary).not.toHaveText(initialText);
});

test('one undo returns a dragged pin to its position', async ({ page }) => {
  const { phone, summary, initialText } = await drawRoute(page);
  const pin = phone.getPin('Checkpoint 1');
  const initialBox = await pin.boundingBox();
  await phone.dragElement(pin, { x: 80, y: 20 });
  await expect(summary).not.toHaveText(initialText);

  await phone.pressControl('Undo last change');

  await expect(summary).toHaveText(initialText);
  expect(await pin.boundingBox()).toEqual(initialBox);
});

test('holding and releasing a pin deletes it', async ({ page }) => {
  const { phone, summary } = await drawRoute(page);

  await phone.longPressElement(phone.getPin('Checkpoint 1'));

  await expect(summary).toContainText('3 points');
  await expect(phone.getPin('Checkpoint 1')).toBeHidden();
});

test('Undo in the message restores a deleted pin', async ({ page }) => {
  const { phone, summary, initialText } = await drawRoute(page);
  await phone.longPressElement(phone.getPin('Checkpoint 1'));

  await phone.pressControl('Undo');

  await expect(summary).toHaveText(initialText);
});

test('holding a row in the point list deletes it', async ({ page }) => {
  const { phone } = await drawRoute(page);
  await phone.pressControl('Point list');

  await phone.longPressElement(getPointRows(phone).nth(2));

  await expect(getPointRows(phone)).toHaveText([
    /Start/,
    /Checkpoint 1/,
    /Finish/,
  ]);
});

test('dragging a handle reorders the points', async ({ page }) => {
  const { phone } = await drawRoute(page);
  await phone.pressControl('Point list');

  await holdPointRow(phone, 2, -1);
  await page.mouse.up();

  await expect(getPointRows(phone)).toHaveText([
    /Start/,
    /Waypoint/,
    /Checkpoint 1/,
    /Finish/,
  ]);
});

test('a row held at the bottom edge scrolls to the end of the list', async ({
  page,
}) => {
  const phone = await openSampleRoute(page);
  await phone.pressControl('Point list');
  const lastRow = getPointRows(phone).filter({ hasText: 'Water' });

  await holdPointRow(phone, 0, 5);
  await expect(lastRow).toBeInViewport({ ratio: 1 });
  await expect(lastRow).toHaveCSS('transform', /-\d+\)$/);
  await page.mouse.up();

  await expect(getPointRows(phone).last()).toContainText('Checkpoint');
});

test('the point list opens at the point that was edited last', async ({
  page,
}) => {
  const phone = await openSampleRoute(page);
  await phone.getPin('Water').click();
  await phone.pressControl('Done');

  await phone.pressControl('Point list');

  await expect(
    getPointRows(phone).filter({ hasText: 'Water' }),
  ).toBeInViewport();
});

test('a sheet that is closed during a drag leaves the screen', async ({
  page,
}) => {
  const { phone } = await openPreview(page, { data: 'empty' });
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await phone.pressControl('New route');
  await phone.pressControl('Map layers');
  const title = phone.getControl('Map layers', 'heading');
  await title.hover();
  const { x, y, width } = await measureElement(title);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 50, { steps: 5 });

  await page.keyboard.press('Escape');
  await page.mouse.up();

  await expect(title).toBeHidden();
});
