import { defineScreenshots } from '../support/defineScreenshots';
import type { PhoneScreen } from '../support/PhoneScreen';
import {
  compareSessions,
  dragAlongChart,
  openSession,
} from '../support/reviewActions';

function scrollToCard(phone: PhoneScreen, title: string) {
  return phone.getControl(title, 'heading').evaluate(heading => {
    heading.style.scrollMarginTop = '32px';
    heading.scrollIntoView();
  });
}

defineScreenshots(
  'session detail',
  {},
  async ({ page, phone, captureScreen }) => {
    await phone.pressControl(/Conservatory Loop/);
    await openSession(phone, 0);
    await captureScreen('session-detail');
    await scrollToCard(phone, 'Elevation');
    await dragAlongChart(phone.getControl('Elevation over distance', 'slider'));
    await captureScreen('session-detail-drag');
    await page.mouse.up();
    await scrollToCard(phone, 'Splits');
    await captureScreen('session-detail-splits');
    await phone.getControl('Save as route').scrollIntoViewIfNeeded();
    await captureScreen('session-detail-actions');
    await phone.pressControl('Delete');
    await captureScreen('session-detail-delete');
  },
);

defineScreenshots(
  'session with missing data',
  {},
  async ({ phone, captureScreen }) => {
    await phone.pressControl(/Conservatory Loop/);
    await openSession(phone, 3);
    await captureScreen('session-detail-route-changed');
    await scrollToCard(phone, 'Heart rate');
    await captureScreen('session-detail-no-sensors');
    await phone.pressControl('Back');
    await phone.pressControl('Back');
    await phone.pressControl(/Sutro Forest Trail/);
    await openSession(phone, 0);
    await scrollToCard(phone, 'Heart rate');
    await captureScreen('session-detail-pause');
  },
);

defineScreenshots(
  'partial sessions',
  { data: 'partial' },
  async ({ phone, captureScreen }) => {
    await phone.pressControl(/Conservatory Loop/);
    await openSession(phone, 0);
    await captureScreen('session-detail-partial');
    await phone.pressControl('Back');
    await openSession(phone, 2);
    await captureScreen('session-detail-no-track');
    await phone.pressControl('Back');
    await compareSessions(phone, [0, 1, 2]);
    await captureScreen('compare-partial');
    await scrollToCard(phone, 'Time behind the best');
    await captureScreen('compare-partial-splits');
  },
);

defineScreenshots(
  'slow session',
  { data: 'extreme' },
  async ({ page, phone, captureScreen }) => {
    await phone.pressControl(/Wednesday Midwinter/);
    // Long work yields through timeouts, so delaying them keeps its progress on screen.
    await page.evaluate(() => {
      const scheduleTimeout = window.setTimeout.bind(window);
      Object.assign(window, {
        setTimeout: (callback: () => void, delayMs = 0) =>
          scheduleTimeout(callback, delayMs + 2000),
      });
    });
    await phone
      .getControl(/\d:\d\d/)
      .first()
      .click();
    await phone.getControl('Heart rate', 'heading').waitFor();
    await captureScreen('session-detail-loading');
    await phone.pressControl('Export GPX');
    await phone.getControl('Exporting…').waitFor();
    await captureScreen('session-detail-exporting');
  },
);

defineScreenshots('compare', {}, async ({ page, phone, captureScreen }) => {
  await phone.pressControl(/Conservatory Loop/);
  await compareSessions(phone, [0, 1, 2]);
  await captureScreen('compare');
  await scrollToCard(phone, 'Time behind the best');
  await dragAlongChart(phone.getControl(/^Time behind/, 'slider'));
  await captureScreen('compare-drag');
  await page.mouse.up();
  await scrollToCard(phone, 'Splits');
  await captureScreen('compare-splits');
  await phone.pressControl('Back');
  await compareSessions(phone, [0, 1, 2, 3]);
  await phone.pressControl(/^Session D,/);
  await captureScreen('compare-one-track');
  await phone.getText(/line changed/).scrollIntoViewIfNeeded();
  await captureScreen('compare-route-changed');
});

for (const text of [100, 130]) {
  defineScreenshots(
    `long sessions at ${text}% text`,
    { data: 'extreme', text },
    async ({ phone, captureScreen }) => {
      await phone.pressControl(/Wednesday Midwinter/);
      await openSession(phone, 0);
      await captureScreen(`session-detail-extreme-${text}`);
      await scrollToCard(phone, 'Heart rate');
      await captureScreen(`session-detail-extreme-chart-${text}`);
      await phone.pressControl('Back');
      await compareSessions(phone, [0, 1, 2, 3]);
      await phone.getText('Duration').scrollIntoViewIfNeeded();
      await captureScreen(`compare-extreme-${text}`);
      await scrollToCard(phone, 'Time behind the best');
      await dragAlongChart(phone.getControl(/^Time behind/, 'slider'));
      await captureScreen(`compare-extreme-drag-${text}`);
    },
  );
}
