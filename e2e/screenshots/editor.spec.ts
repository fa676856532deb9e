import { defineScreenshots } from '../support/defineScreenshots';
import { getPointRows, holdPointRow } from '../support/pointList';

defineScreenshots(
  'editor with a saved route',
  {},
  async ({ page, phone, captureScreen }) => {
    await phone.pressControl(/Conservatory Loop/);
    await phone.pressControl('Edit');
    await captureScreen('editor');

    await phone.pressControl(/^Tags/);
    await captureScreen('editor-tags');
    await phone.pressControl('Done');

    await phone.pressControl('Map layers');
    await captureScreen('editor-layers');
    await phone.pressSystemBack();

    await phone.pressControl('Point list');
    await holdPointRow(phone, 1, 1.1);
    await captureScreen('editor-point-list');
    await page.mouse.up();
    await phone.pressControl('Done');
    await phone.pressControl('Undo last change');

    await phone.getPin('Conservatory').click();
    await captureScreen('editor-point');
    await phone.pressControl('Insert after');
    await captureScreen('editor-inserting');
    await phone.pressControl('Done');

    await phone.longPressElement(phone.getPin('Conservatory'));
    await captureScreen('editor-point-deleted');
  },
);

defineScreenshots(
  'editor with a new route',
  { data: 'empty' },
  async ({ phone, captureScreen }) => {
    await phone.pressControl('New route');
    await captureScreen('editor-empty');

    await phone.pressControl('Point list');
    await captureScreen('editor-point-list-empty');
    await phone.pressControl('Done');

    await phone.tapMap(0.25, 0.45);
    await phone.pressControl('Close editor');
    await captureScreen('editor-discard');
    await phone.pressControl('Keep editing');

    await phone.pressControl('Save');
    await captureScreen('editor-too-few-points');
  },
);

defineScreenshots(
  'editor with a new marker',
  {},
  async ({ phone, captureScreen }) => {
    await phone.pressControl(/Conservatory Loop/);
    await phone.pressControl('Edit');
    await phone.pressControl('Marker', 'radio');
    await phone.tapMap(0.5, 0.38);
    await phone.pressControl('📷', 'radio');
    await phone.getControl('Label (optional)', 'textbox').fill('Lily pond');
    await captureScreen('editor-new-marker');

    await phone.pressControl('All emoji');
    await phone.getControl('🌍', 'radio').waitFor();
    await captureScreen('editor-emoji');
    await phone.getControl('Search emoji', 'searchbox').fill('trailhead');
    await captureScreen('editor-emoji-no-match');
  },
);

defineScreenshots(
  'editor search',
  {},
  async ({ phone, panel, captureScreen }) => {
    await phone.pressControl('New route');
    const searchField = phone.getControl('Search places', 'searchbox');
    await searchField.click();
    await captureScreen('editor-search-idle');
    await searchField.fill('co');
    await captureScreen('editor-search');
    await searchField.fill('Paris');
    await captureScreen('editor-search-no-match');
    await panel.setSwitch('Network', false);
    await captureScreen('editor-search-offline');
  },
);

defineScreenshots(
  'editor without location, network and storage',
  { data: 'empty' },
  async ({ phone, panel, captureScreen }) => {
    await panel.setSwitch('Phone location', false);
    await panel.setSwitch('Network', false);
    await panel.setSwitch('Phone storage full', true);
    await phone.pressControl('New route');
    await captureScreen('editor-location-denied');

    await phone.tapMap(0.3, 0.5);
    await phone.tapMap(0.7, 0.45);
    await phone.pressControl('Save');
    await captureScreen('editor-storage-full');
  },
);

defineScreenshots(
  'editor at its limits',
  { data: 'extreme', text: 130 },
  async ({ phone, captureScreen }) => {
    await phone.pressControl(/Wednesday Midwinter/);
    await phone.pressControl('Edit');
    await captureScreen('editor-extreme');

    await phone.pressControl(/^Tags/);
    await captureScreen('editor-extreme-tags');
    await phone.pressControl('Done');

    await phone.pressControl('Point list');
    await captureScreen('editor-extreme-point-list');

    await getPointRows(phone).first().click();
    await phone.pressControl('Marker', 'radio');
    await phone.getControl('Coordinates', 'textbox').fill('north');
    await phone.pressControl('Done');
    await captureScreen('editor-extreme-point');
  },
);
