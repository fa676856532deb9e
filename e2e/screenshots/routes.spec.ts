import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots(
  'routes empty',
  { data: 'empty' },
  async ({ phone, panel, captureScreen }) => {
    await phone.getText('No routes yet').waitFor();
    await captureScreen('routes-empty');
    await panel.setSwitch('Phone data locked', true);
    await panel.pressButton('Restart phone');
    await phone.getControl('Try again').waitFor();
    await captureScreen('open-failed');
  },
);

defineScreenshots('routes', {}, async ({ phone, panel, captureScreen }) => {
  await panel.setSwitch('Link', false);
  await phone.pressControl(/Panhandle Tempo/);
  await captureScreen('route-detail-no-sessions');
  await phone.pressControl('Send to watch');
  await captureScreen('route-detail-waiting');
  await phone.pressControl('Back');
  await captureScreen('routes');
  await phone.getControl('Search routes', 'searchbox').fill('glacier');
  await captureScreen('routes-no-match');
  await phone.pressControl('Show all routes');

  await phone.pressControl(/Buena Vista Climb/);
  await phone.getText('Sessions').scrollIntoViewIfNeeded();
  await captureScreen('route-detail-elevation');
  await phone.pressControl('Back');

  await phone.pressControl(/Conservatory Loop/);
  await captureScreen('route-detail');
  await phone
    .getControl(/^Compare/, 'checkbox')
    .nth(0)
    .click();
  await phone
    .getControl(/^Compare/, 'checkbox')
    .nth(1)
    .click();
  await phone.getControl('Delete route').scrollIntoViewIfNeeded();
  await captureScreen('route-detail-selection');
  await phone.pressControl('More actions');
  await captureScreen('route-detail-actions');
  await phone.getControl('Delete route').last().click();
  await captureScreen('route-detail-delete');
});

defineScreenshots(
  'routes extreme',
  { data: 'extreme', text: 130 },
  async ({ phone, captureScreen }) => {
    await captureScreen('routes-extreme');
    await phone.pressControl(/Wednesday Midwinter/);
    await captureScreen('route-detail-extreme');
    await phone.getControl('Delete route').scrollIntoViewIfNeeded();
    await captureScreen('route-detail-extreme-sessions');
    await phone.pressControl('Back');
    await phone.pressControl('Settings');
    await captureScreen('settings-extreme');
  },
);
