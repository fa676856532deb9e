import { screen } from '@testing-library/react-native';
import { computeDistanceM } from '../../src/domain/geometry/distance';
import { getPathLine } from '../../src/domain/routes/routePath';
import { lightPalette } from '../../src/styles/colors';
import { createSquareRoute } from '../factories/routes';
import { pressControl } from '../pressControl';
import { renderPairedApps } from '../renderPairedApps';
import { moveRenderedWatch, startRoute } from '../renderWatchApp';
import { getMapLines, pressSessionRow } from '../reviewActions';

const route = createSquareRoute();
const line = getPathLine(route);

/** Covers the first kilometer in 100 s and the second in 50 s, and stops on the Summary. */
async function recordSession() {
  const { watch } = await renderPairedApps({ routes: [route] });
  await pressControl(/Square/);
  await pressControl('Send to watch');
  await startRoute(route);
  await moveRenderedWatch(watch, line.slice(0, 3), { speedMps: 10, bpm: 140 });
  await moveRenderedWatch(watch, line.slice(2), { speedMps: 20, bpm: 170 });
  await pressControl('End session');
}

async function saveAndOpenOnPhone() {
  await pressControl('Save');
  await pressSessionRow();
}

/** Returns the first group of `pattern` in the one accessibility label that matches it. */
function readLabelledValue(pattern: RegExp) {
  return pattern.exec(
    screen.getByLabelText(pattern).props['aria-label'] as string,
  )?.[1];
}

it('shows the times, duration, distance and heart rate of the watch Summary', async () => {
  await recordSession();
  const summary = {
    start: readLabelledValue(/^Started (.+)/),
    end: readLabelledValue(/^Ended (.+)/),
    duration: screen.getAllByText(/^\d+:\d\d$/)[0].props.children as string,
    distance: readLabelledValue(/^([\d.]+ km)$/),
    heartRate: readLabelledValue(/^(\d+) avg bpm$/),
  };

  await saveAndOpenOnPhone();

  expect(summary).toMatchObject({
    duration: '2:30',
    distance: '2.00 km',
    heartRate: '150',
  });
  expect({
    start: readLabelledValue(/^Start (.+)/),
    end: readLabelledValue(/^End (.+)/),
    duration: readLabelledValue(/^Duration (.+)/),
    distance: readLabelledValue(/^Distance (.+)/),
    heartRate: readLabelledValue(/^Average (\d+) bpm$/),
  }).toEqual(summary);
});

it('draws the recorded track on the planned line', async () => {
  await recordSession();

  await saveAndOpenOnPhone();

  const [plannedLine] = getMapLines(lightPalette.plannedLine);
  const [track] = getMapLines(lightPalette.routeLine);
  const offsetsM = track.map((position, index) =>
    Math.round(computeDistanceM(position, plannedLine[index])),
  );
  expect(offsetsM).toEqual([0, 0, 0, 0, 0]);
});
