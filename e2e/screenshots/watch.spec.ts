import { expect } from '@playwright/test';
import { defineScreenshots } from '../support/defineScreenshots';
import type { Preview } from '../support/openPreview';
import { startSession } from '../support/watchActions';

const PAGE_NUMBERS = { map: 1, statistics: 2, upcoming: 3, controls: 4 };
const STEP_DURATION_S = 7;
const ADVANCE_TIMEOUT_MS = 40_000;
const TURN_CAPTION = /^(Turn|Slight|Sharp) (left|right)$/;

/** Applies a font scale of 130%. As on the device, the figures keep their size. */
function enlargeText({ page }: Preview) {
  return page.addStyleTag({
    content: `
      [aria-label='Watch'] { text-size-adjust: 130%; }
      [aria-label='Watch'] [style*='tabular-nums'] { text-size-adjust: 100%; }`,
  });
}

async function scrollWatch({ watch, page }: Preview, faceCount: number) {
  const diameter = await watch.root.evaluate(face => face.clientHeight);
  await watch.root.hover();
  await page.mouse.wheel(0, faceCount * diameter);
}

async function showNextPage(preview: Preview, name: keyof typeof PAGE_NUMBERS) {
  await scrollWatch(preview, 1);
  await preview.watch.root
    .getByLabel(`Page ${PAGE_NUMBERS[name]} of 4`)
    .waitFor();
}

async function advanceUntilText(
  { watch, panel }: Preview,
  text: string | RegExp,
) {
  await expect(async () => {
    await panel.advanceTime(STEP_DURATION_S);
    expect(await watch.getText(text).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [0], timeout: ADVANCE_TIMEOUT_MS });
}

defineScreenshots(
  'watch empty',
  { device: 'watch', data: 'empty' },
  async ({ watch, panel, captureScreen }) => {
    await watch.getText('Send a route from your phone').waitFor();
    await captureScreen('picker-empty');
    await panel.pressButton('Newer phone app');
    await watch.getText('Update Waylark').waitFor();
    await captureScreen('update-required');
    await panel.setSwitch('Watch data locked', true);
    await panel.pressButton('Restart watch');
    await watch.getControl('Try again').waitFor();
    await captureScreen('open-failed');
  },
);

defineScreenshots(
  'watch start',
  { device: 'watch' },
  async ({ watch, panel, captureScreen }) => {
    await watch.getText('Routes').waitFor();
    await captureScreen('picker');
    await watch.pressControl(/Conservatory Loop/);
    await captureScreen('start-searching');
    await panel.advanceTime(1);
    await captureScreen('start-ready');

    await watch.pressSystemBack();
    await panel.setSwitch('Watch location', false);
    await watch.pressControl(/Conservatory Loop/);
    await captureScreen('start-location-denied');

    await watch.pressSystemBack();
    await panel.setSwitch('Watch location', true);
    await panel.setSwitch('Heart rate', false);
    await watch.pressControl(/Conservatory Loop/);
    await captureScreen('start-heart-rate-denied');

    await panel.setSwitch('Battery Saver', true);
    await watch.pressControl('Start');
    await captureScreen('start-battery-saver');
    await watch.pressControl('Start anyway');
    await captureScreen('navigate-locating');
    await panel.advanceTime(18);
    await watch.pressControl('End');
    await captureScreen('summary-too-short');
    await watch.pressControl('Discard');
    await captureScreen('summary-discard');
  },
);

defineScreenshots('watch session', { device: 'watch' }, async scenario => {
  const { watch, panel, captureScreen } = scenario;
  await panel.setSwitch('Link', false);
  await startSession(watch, /Conservatory Loop/);
  await advanceUntilText(scenario, TURN_CAPTION);
  await captureScreen('navigate-turn');
  await panel.advanceTime(300);
  await advanceUntilText(scenario, /^\d of \d$/);
  await captureScreen('navigate-checkpoint');
  await advanceUntilText(scenario, 'Waypoint');
  await captureScreen('navigate');
  await watch.pressControl(/Change zoom/);
  await captureScreen('navigate-zoomed-out');
  await panel.setSwitch('Always-on display', true);
  await captureScreen('navigate-ambient');
  await panel.setSwitch('Always-on display', false);

  for (const pageName of ['statistics', 'upcoming', 'controls'] as const) {
    await showNextPage(scenario, pageName);
    await captureScreen(`page-${pageName}`);
  }
  await watch.pressControl('Pause');
  await captureScreen('page-controls-paused');
  await watch.pressSystemBack();
  await captureScreen('navigate-paused');
  await watch.pressControl('Resume session');
  await watch.getText(/^\d+ more$/).click();
  await captureScreen('upcoming-list');

  await panel.advanceTime(260);
  await advanceUntilText(scenario, 'Route finished');
  await captureScreen('navigate-finish');
  await watch.pressControl('End session');
  await captureScreen('summary');
  await scrollWatch(scenario, 1);
  await captureScreen('summary-details');
  await watch.pressControl('Save');
  await captureScreen('picker-session-waiting');
});

defineScreenshots('watch prompts', { device: 'watch' }, async scenario => {
  const { watch, panel, haptics, captureScreen } = scenario;
  await startSession(watch, /Buena Vista Climb/);
  while ((await haptics.filter({ hasText: /marker/i }).count()) === 0) {
    await panel.advanceTime(STEP_DURATION_S);
  }
  await captureScreen('navigate-marker');
  await advanceUntilText(scenario, /, then /);
  await captureScreen('navigate-two-turns');
  await advanceUntilText(scenario, /^\d+:\d\d · /);
  await captureScreen('navigate-turn-at-checkpoint');
  await showNextPage(scenario, 'statistics');
  await captureScreen('page-statistics-prompt');
});

defineScreenshots('watch warnings', { device: 'watch' }, async scenario => {
  const { watch, panel, captureScreen } = scenario;
  await startSession(watch, /Conservatory Loop/);
  await panel.setSwitch('GPS signal', false);
  await panel.chooseOption('Leave');
  await panel.advanceTime(30);
  await panel.setSwitch('GPS signal', true);
  await panel.chooseOption('Follow');
  await panel.advanceTime(4);
  await captureScreen('navigate-to-start');
  await panel.advanceTime(120);
  await panel.chooseOption('Leave');
  await advanceUntilText(scenario, 'Off route');
  await captureScreen('navigate-off-route');
  await panel.chooseOption('Reverse');
  await advanceUntilText(scenario, 'Wrong way');
  await captureScreen('navigate-wrong-way');
  await panel.chooseOption('Follow');
  await panel.advanceTime(40);

  await panel.setSwitch('GPS signal', false);
  await panel.advanceTime(11);
  await captureScreen('navigate-weak-gps');
  await panel.setSwitch('GPS signal', true);
  await panel.pressButton('Restart watch');
  await captureScreen('recovery');
  await watch.pressControl('Resume');

  await panel.setSwitch('Watch storage full', true);
  await advanceUntilText(scenario, 'Storage full');
  await captureScreen('navigate-storage-full');
  await watch.pressControl('End');
  await watch.pressControl('Save');
  await captureScreen('summary-storage-full');
});

defineScreenshots(
  'watch extremes',
  { device: 'watch', data: 'extreme' },
  async scenario => {
    const { watch, panel, captureScreen } = scenario;
    await enlargeText(scenario);
    await watch.getText('Routes').waitFor();
    await captureScreen('extreme-picker');
    await watch.pressControl(/Wednesday Midwinter/);
    await captureScreen('extreme-start');
    await watch.pressControl('Start');
    await watch.getText('Finding your position').waitFor();
    await panel.advanceTime(11 * 3600 - 1);
    await captureScreen('extreme-navigate');
    for (const pageName of ['statistics', 'upcoming', 'controls'] as const) {
      await showNextPage(scenario, pageName);
      await captureScreen(`extreme-${pageName}`);
    }
    await watch.pressControl('End');
    await captureScreen('extreme-summary');
    await watch.pressControl('Discard');
    await captureScreen('extreme-discard');
  },
);

defineScreenshots('watch large text', { device: 'watch' }, async scenario => {
  const { watch, panel, captureScreen } = scenario;
  await enlargeText(scenario);
  await panel.setSwitch('Watch location', false);
  await watch.pressControl(/Conservatory Loop/);
  await captureScreen('large-text-location-denied');
  await watch.pressSystemBack();
  await panel.setSwitch('Watch location', true);
  await startSession(watch, /Conservatory Loop/);
  await advanceUntilText(scenario, TURN_CAPTION);
  await captureScreen('large-text-turn');
  await advanceUntilText(scenario, 'Waypoint');
  for (const pageName of ['statistics', 'upcoming'] as const) {
    await showNextPage(scenario, pageName);
    await captureScreen(`large-text-${pageName}`);
  }
});
