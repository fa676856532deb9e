import { defineScreenshots } from '../support/defineScreenshots';
import type { Preview } from '../support/openPreview';

const ROUTE_NAME = 'Saturday long run around the lakes and back over the ridge';

/** Leaves the phone on Route detail and the watch on Summary. */
async function recordSession({ phone, watch, panel }: Preview) {
  await phone.pressControl('New route');
  await phone.getPin('Your location').waitFor();
  await phone.tapMap(0.2, 0.6);
  await phone.tapMap(0.8, 0.4);
  await phone.getControl('Route name', 'textbox').fill(ROUTE_NAME);
  await phone.pressControl('Save');
  await phone.pressControl('Send to watch');
  await watch.pressControl(new RegExp(ROUTE_NAME));
  await watch.pressControl('Start');
  await watch.getControl('End').waitFor();
  await panel.advanceTime(45);
  await watch.pressControl('End');
}

defineScreenshots('session received', { data: 'empty' }, async scenario => {
  const { phone, watch, panel, captureScreen } = scenario;
  await recordSession(scenario);
  await panel.setSwitch('Phone storage full', true);
  await watch.pressControl('Save');
  await phone.getText('Storage full').waitFor();
  await captureScreen('sync-storage-full');

  await panel.setSwitch('Phone storage full', false);
  await panel.advanceTime(20);
  await phone.getText('Session received').waitFor();
  await captureScreen('sync-session-received');
});

defineScreenshots('route restored', { data: 'empty' }, async scenario => {
  const { phone, watch, captureScreen } = scenario;
  await recordSession(scenario);
  await phone.pressControl('Delete route');
  await phone.pressControl('Delete');
  await watch.pressControl('Save');
  await phone.getText('Route restored').waitFor();
  await captureScreen('sync-route-restored');
});
