import { expect, test } from '@playwright/test';
import { openPreview } from './support/openPreview';
import { openSession } from './support/reviewActions';

const ROUTE_NAME = 'Park Dash';
const DURATION_TEXT = /^\d+:\d\d$/;

test('a route is planned, followed without the phone, reviewed and exported', async ({
  page,
}) => {
  const { phone, watch, panel, haptics } = await openPreview(page, {
    data: 'empty',
  });

  await test.step('draw and save a route with a right turn', async () => {
    await phone.pressControl('New route');
    await phone.getPin('Your location').waitFor();
    await phone.tapMap(0.2, 0.6);
    await phone.tapMap(0.2, 0.4);
    await phone.tapMap(0.8, 0.4);
    await phone.getControl('Route name', 'textbox').fill(ROUTE_NAME);
    await phone.pressControl('Save');
    await expect(phone.getControl(ROUTE_NAME, 'heading')).toBeVisible();
  });

  await test.step('send it and pick it on the watch', async () => {
    await expect(watch.getText('Send a route from your phone')).toBeVisible();
    await phone.pressControl('Send to watch');
    await expect(phone.getText('On watch')).toBeVisible();
    await watch.pressControl(new RegExp(ROUTE_NAME));
  });

  await test.step('follow it with the link down', async () => {
    await panel.setSwitch('Link', false);
    await watch.pressControl('Start');
    await panel.chooseOption('60×');
    await expect(watch.getText('Route finished')).toBeVisible({
      timeout: 60_000,
    });
    await panel.chooseOption('Frozen');
    await expect(haptics).toContainText(['Finish', 'Checkpoint', 'Turn right']);
  });

  const watchDuration =
    await test.step('end and save the session', async () => {
      await watch.pressControl('End session');
      await watch.getControl('Save').waitFor();
      const duration = await watch.getText(DURATION_TEXT).first().innerText();
      await watch.pressControl('Save');
      await expect(watch.getText('1 session to send')).toBeVisible();
      return duration;
    });

  await test.step('reconnect and open the session', async () => {
    const sessionCheckboxes = phone.getControl(/^Compare/, 'checkbox');
    await expect(sessionCheckboxes).toHaveCount(0);
    await panel.setSwitch('Link', true);
    await expect(sessionCheckboxes).toHaveCount(1);
    await expect(watch.getText('1 session to send')).toBeHidden();
    await openSession(phone, 0);
    await expect(phone.getText('Recorded')).toBeVisible();
    await expect(phone.getText(watchDuration).first()).toBeVisible();
  });

  await test.step('export it as GPX', async () => {
    const { fileName, text } = await phone.shareFile('Export GPX');
    const [minuteCount, secondCount] = watchDuration.split(':').map(Number);
    expect(fileName).toMatch(/^Park.Dash_\d{4}-\d\d-\d\d\.gpx$/);
    expect(text.match(/<trkpt /g)).toHaveLength(60 * minuteCount + secondCount);
    expect(text).toMatch(/<gpxtpx:hr>\d+<\/gpxtpx:hr>/);
  });
});
