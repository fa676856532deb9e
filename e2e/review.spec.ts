import { expect, test } from '@playwright/test';
import { openPreview } from './support/openPreview';
import {
  compareSessions,
  dragAlongChart,
  openSession,
  swipeUpFrom,
} from './support/reviewActions';

const HEART_RATE_CHART = 'Heart rate over time';
const HEART_RATE_TOOLTIP = /^\d+:\d\d · \d+ bpm$/;

test('shows four durations of 10:59:59 in full on a phone 360 wide', async ({
  page,
}) => {
  const { phone } = await openPreview(page, { data: 'extreme', phone: 360 });
  await phone.pressControl(/Wednesday Midwinter/);

  await compareSessions(phone, [0, 1, 2, 3]);

  const clippedWidths = await phone.root
    .getByLabel(/^Duration,/)
    .getByText('10:59:59')
    .evaluateAll(cells =>
      cells.map(cell => cell.scrollWidth - cell.clientWidth),
    );
  expect(clippedWidths).toEqual([0, 0, 0, 0]);
});

test('shows the value under a horizontal drag along a chart', async ({
  page,
}) => {
  const { phone } = await openPreview(page);
  await phone.pressControl(/Conservatory Loop/);
  await openSession(phone, 0);

  await dragAlongChart(phone.getControl(HEART_RATE_CHART, 'slider'));

  await expect(phone.getText(HEART_RATE_TOOLTIP)).toBeVisible();
});

test('hides the figures that the tooltip would cover', async ({ page }) => {
  const { phone } = await openPreview(page);
  await phone.pressControl(/Conservatory Loop/);
  await openSession(phone, 0);

  await dragAlongChart(phone.getControl(HEART_RATE_CHART, 'slider'));

  await expect
    .poll(() =>
      phone
        .getText('Maximum')
        .evaluate(label => label.checkVisibility({ opacityProperty: true })),
    )
    .toBe(false);
});

test('writes the time of day as en-GB does', async ({ page }) => {
  const { phone } = await openPreview(page);
  await phone.pressControl(/Conservatory Loop/);

  await openSession(phone, 0);

  await expect(phone.root.getByLabel('Start 07:12')).toBeVisible();
});

test('shows the value under a touch that is held on a chart', async ({
  page,
}) => {
  const { phone } = await openPreview(page);
  await phone.pressControl(/Conservatory Loop/);
  await openSession(phone, 0);

  await phone.getControl(HEART_RATE_CHART, 'slider').hover();
  await page.mouse.down();

  await expect(phone.getText(HEART_RATE_TOOLTIP)).toBeVisible();
});

test('scrolls on a vertical swipe that starts on a chart', async ({ page }) => {
  const { phone } = await openPreview(page);
  await phone.pressControl(/Conservatory Loop/);
  await openSession(phone, 0);

  await swipeUpFrom(phone.getControl(HEART_RATE_CHART, 'slider'));

  await expect(phone.getText('Ascent')).toBeInViewport();
});
