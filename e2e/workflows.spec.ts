import { expect, test } from '@playwright/test';
import { createGpx, createGpxTrack, createZigzag } from '../test/factories/gpx';
import { createTextFile } from './support/createTextFile';
import { openPreview, type Preview } from './support/openPreview';
import { compareSessions, openSession } from './support/reviewActions';
import { startSession } from './support/watchActions';

/** Imports a course of `legCount` legs, each 125 m long, and sends it to the watch. */
async function importCourse(
  { phone }: Preview,
  name: string,
  legCount: number,
) {
  const gpx = createGpx(createGpxTrack([createZigzag(legCount + 1, 75)], name));
  await phone.pressControl('Import GPX');
  await phone.pickFile('Choose a file', createTextFile('course.gpx', gpx));
  await phone.pressControl('Save route');
  await phone.pressControl('Send to watch');
}

test('a race is imported, run and reviewed', async ({ page }) => {
  const preview = await openPreview(page, { data: 'empty' });
  const { phone, watch, panel } = preview;
  await importCourse(preview, 'City 5K', 40);
  await expect(watch.getControl(/City 5K/)).toContainText('5.00 km');

  await startSession(watch, /City 5K/);
  await panel.advanceTime(1800);
  await watch.pressControl('End session');
  await watch.pressControl('Save');

  await openSession(phone, 0);
  await expect(phone.getText(/your fastest/)).toBeVisible();
  await expect(phone.getText('41 of 41')).toBeVisible();
});

test('a drawn loop is raced against its best time', async ({ page }) => {
  const { phone, watch, panel } = await openPreview(page, { data: 'empty' });

  await test.step('draw and send the loop', async () => {
    await phone.pressControl('New route');
    await phone.getPin('Your location').waitFor();
    await phone.tapMap(0.3, 0.55);
    await phone.tapMap(0.3, 0.35);
    await phone.tapMap(0.7, 0.35);
    await phone.pressControl('Loop back to start', 'switch');
    await phone.pressControl('Save');
    await phone.pressControl('Send to watch');
  });

  await test.step('set a time that includes a stop', async () => {
    await startSession(watch, /^Route/);
    await panel.advanceTime(60);
    await panel.chooseOption('Stand');
    await panel.advanceTime(90);
    await panel.chooseOption('Follow');
    await panel.advanceTime(700);
    await watch.pressControl('End session');
    await watch.pressControl('Save');
    await phone.getControl(/^Compare/, 'checkbox').waitFor();
  });

  await test.step('beat it', async () => {
    await startSession(watch, /^Route/);
    await panel.advanceTime(150);
    await expect(watch.getText(/ahead of best/)).toBeVisible();
    await panel.advanceTime(600);
    await watch.pressControl('End session');
    await expect(watch.getText(/^New best/)).toBeVisible();
    await watch.pressControl('Save');
  });

  await expect(phone.getControl(/^Compare/, 'checkbox')).toHaveCount(2);
  await compareSessions(phone, [0, 1]);
  await expect(phone.getControl(/^Session A,/)).toContainText('Best');
});

test('a hike survives a pause and a watch restart with the link down', async ({
  page,
}) => {
  const preview = await openPreview(page, { data: 'empty' });
  const { phone, watch, panel } = preview;
  await importCourse(preview, 'Ridge Hike', 160);
  await startSession(watch, /Ridge Hike/);
  await panel.setSwitch('Link', false);

  await panel.advanceTime(2400);
  await watch.pressControl('Pause');
  await panel.advanceTime(1200);
  await watch.pressControl('Resume');
  await panel.advanceTime(2400);
  await panel.pressButton('Restart watch');
  await watch.getText('Session recovered').waitFor();
  await watch.pressControl('Resume');
  await watch.getControl('Pause').waitFor();
  await panel.advanceTime(2430);
  await watch.pressControl('End session');
  await watch.pressControl('Save');
  await watch.getText('1 session to send').waitFor();
  await panel.setSwitch('Link', true);

  await openSession(phone, 0);
  // The moving time is 2:00:30, and a restart loses at most 5 s.
  await expect(
    phone.root.getByLabel(/^Duration 2:00:(2[5-9]|30)$/),
  ).toBeVisible();
  await expect(phone.getText('161 of 161')).toBeVisible();
});

test('a backup is restored after a reset', async ({ page }) => {
  const { phone, panel } = await openPreview(page);
  await phone.pressControl('Settings');
  await phone.pressControl('Back up and restore');
  const { fileName, text } = await phone.shareFile('Save a backup');
  await panel.pressButton('Empty');
  await phone.getText('No routes yet').waitFor();

  await phone.pressControl('Settings');
  await phone.pressControl('Back up and restore');
  await phone.pickFile('Choose a backup', createTextFile(fileName, text));
  await phone.pressControl('Restore');

  await expect(phone.getText(/^Restored: 4 routes · 7 sessions/)).toBeVisible();
});
