import type { Locator } from '@playwright/test';
import { measureElement } from './DeviceScreen';
import type { PhoneScreen } from './PhoneScreen';

/** `rowIndex` 0 is the newest session on the open Route detail. */
export async function openSession(phone: PhoneScreen, rowIndex: number) {
  await phone
    .getControl(/\d:\d\d/)
    .nth(rowIndex)
    .click();
  await phone.getControl('Heart rate', 'heading').waitFor();
  await waitForTracks(phone);
}

export async function compareSessions(
  phone: PhoneScreen,
  rowIndexes: number[],
) {
  for (const rowIndex of rowIndexes) {
    await phone
      .getControl(/^Compare /, 'checkbox')
      .nth(rowIndex)
      .check();
  }
  await phone.pressControl(`Compare ${rowIndexes.length} sessions`);
  await phone.getControl('Compare', 'heading').waitFor();
  await waitForTracks(phone);
}

/** Drags from the left of `chart` to just past its center and keeps the button down. */
export async function dragAlongChart(chart: Locator) {
  await chart.hover({ position: { x: 60, y: 60 } });
  await chart.page().mouse.down();
  for (const x of [90, 130, 190]) {
    await chart.hover({ position: { x, y: 60 } });
  }
}

/** Uses real touch events, since a mouse drag never scrolls. */
export async function swipeUpFrom(element: Locator) {
  const page = element.page();
  const box = await measureElement(element);
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  const client = await page.context().newCDPSession(page);
  await client.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x, y }],
  });
  for (let distance = 20; distance <= 200; distance += 20) {
    await client.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y: y - distance }],
    });
  }
  await client.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

async function waitForTracks(phone: PhoneScreen) {
  await phone
    .getControl(/^Loading/, 'progressbar')
    .first()
    .waitFor({ state: 'detached' });
}
