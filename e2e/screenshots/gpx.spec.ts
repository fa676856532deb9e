import { expect } from '@playwright/test';
import type { RouteTemplate } from '../../dev/data/DataSetWriter';
import {
  BUENA_VISTA_CLIMB,
  CONSERVATORY_LOOP,
  SUTRO_FOREST_TRAIL,
} from '../../dev/data/sampleRoutes';
import {
  applyPlanarOffset,
  interpolatePosition,
} from '../../src/domain/geometry/positions';
import {
  createGpx,
  createGpxPoint,
  createGpxTrack,
} from '../../test/factories/gpx';
import { createTextFile } from '../support/createTextFile';
import { defineScreenshots } from '../support/defineScreenshots';

const LEG_FRACTIONS = [0.2, 0.4, 0.6, 0.8, 1];

/** The path with several points a leg, as a planner writes it. */
function createDenseTrack({ name, points, loop }: RouteTemplate) {
  const path = points.filter(point => point.kind !== 'marker');
  const corners = loop ? [...path, path[0]] : path;
  const positions = corners
    .slice(1)
    .flatMap((corner, index) =>
      LEG_FRACTIONS.map(fraction =>
        interpolatePosition(corners[index], corner, fraction),
      ),
    );
  return createGpxTrack([[corners[0], ...positions]], name);
}

const RACE_GPX = createGpx(
  createGpxPoint(
    'wpt',
    { lat: 37.7695, lng: -122.4585 },
    '<name>Water</name><sym>Drinking Water</sym>',
  ) +
    createGpxPoint(
      'wpt',
      { lat: 37.7722, lng: -122.4603 },
      '<name>Gardens</name><sym>Scenic Area</sym>',
    ) +
    createDenseTrack(CONSERVATORY_LOOP),
);

const TOUR_POSITIONS = Array.from({ length: 9000 }, (_, index) =>
  applyPlanarOffset(
    { lat: 46, lng: 7 },
    {
      eastM: index * 12 + 300 * Math.sin(index / 11),
      northM: 14_000 * Math.sin(index / 900) + 2000 * Math.sin(index / 130),
    },
  ),
);
const TOUR_NAME =
  'High route over all the passes, from the lake to the glacier';
const TOUR_GPX = createGpx(
  TOUR_POSITIONS.filter((_, index) => index % 700 === 350)
    .map((position, index) =>
      createGpxPoint(
        'wpt',
        position,
        `<name>Hut ${index + 1}</name><sym>Shelter</sym>`,
      ),
    )
    .join('') + createGpxTrack([TOUR_POSITIONS], TOUR_NAME),
);

defineScreenshots(
  'GPX import',
  { data: 'empty' },
  async ({ phone, captureScreen }) => {
    await phone.pressControl('Import GPX');
    await captureScreen('import-no-file');

    await phone.pickFile(
      'Choose a file',
      createTextFile('conservatory-loop.gpx', RACE_GPX),
    );
    await expect(phone.getControl('Save route')).toBeVisible();
    await captureScreen('import-preview');

    const tracks = [
      CONSERVATORY_LOOP,
      BUENA_VISTA_CLIMB,
      SUTRO_FOREST_TRAIL,
    ].map(createDenseTrack);
    await phone.pickFile(
      'Change',
      createTextFile('club-runs.gpx', createGpx(tracks.join(''))),
    );
    await phone.pressControl(/Buena Vista/, 'radio');
    await captureScreen('import-lines');

    await phone.getControl('Route name', 'textbox').clear();
    await captureScreen('import-missing-name');

    await phone.pickFile(
      'Change',
      createTextFile('download.gpx', RACE_GPX.slice(0, 900)),
    );
    await expect(phone.getText('This file is incomplete')).toBeVisible();
    await captureScreen('import-refused');
  },
);

defineScreenshots(
  'GPX import in progress',
  { data: 'empty' },
  async ({ page, phone, captureScreen }) => {
    await phone.pressControl('Import GPX');
    // Reading waits for a timeout after each chunk, so it stops with the page's clock.
    await page.clock.pauseAt(Date.now() + 60_000);
    await phone.pickFile(
      'Choose a file',
      createTextFile('high-route.gpx', TOUR_GPX),
    );
    await expect(
      phone.getControl('Reading the file', 'progressbar'),
    ).toBeVisible();
    await captureScreen('import-reading');
  },
);

defineScreenshots(
  'GPX import with a split',
  { data: 'empty', text: 130 },
  async ({ phone, captureScreen }) => {
    await phone.pressControl('Import GPX');
    await phone.pickFile(
      'Choose a file',
      createTextFile(`${TOUR_NAME}.gpx`, TOUR_GPX),
    );
    await expect(phone.getControl(/Save \d+ routes/)).toBeVisible();
    await captureScreen('import-split');

    await phone.getText('and 3 more').scrollIntoViewIfNeeded();
    await captureScreen('import-split-details');
  },
);

defineScreenshots('Save as route', {}, async ({ phone, captureScreen }) => {
  await phone.pressControl(/Conservatory Loop/);
  await phone.getControl(/bpm/).first().click();
  await phone.pressControl(/Save as route/);
  await expect(phone.getControl('Save route')).toBeVisible();
  await captureScreen('session-to-route');
});
