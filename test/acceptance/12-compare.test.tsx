import { screen } from '@testing-library/react-native';
import { lightPalette } from '../../src/styles/colors';
import { createSquareRoute } from '../factories/routes';
import { createRecordedSession } from '../factories/sessions';
import { getMapLines, openComparison } from '../reviewActions';

const route = createSquareRoute();
const sessions = [
  { startAt: '2027-01-09T07:00:00.000Z', movingDurationS: 640, avgHr: 149 },
  { startAt: '2027-01-05T07:00:00.000Z', movingDurationS: 580, avgHr: 158 },
  { startAt: '2027-01-02T07:00:00.000Z', movingDurationS: 610, avgHr: 154 },
].map((overrides, index) =>
  createRecordedSession(route, overrides, () => ({ lat: index / 10_000 })),
);

beforeEach(() => openComparison(sessions));

it('draws each of the three tracks in its own color', () => {
  const latsByColor = lightPalette.trackColors.map(color =>
    getMapLines(color).map(([start]) => start.lat),
  );

  expect(latsByColor).toEqual([[0], [0.0001], [0.0002], []]);
});

it.each([
  'Duration, A 10:40, B 9:40, C 10:10',
  'Distance (km), A 2.00, B 2.00, C 2.00',
  'Avg heart rate, A 149, B 158, C 154',
  'Pace (/km), A 5:20, B 4:50, C 5:05',
])('has the table row "%s"', rowLabel => {
  expect(screen.getByLabelText(rowLabel)).toBeOnTheScreen();
});

it('flags only the fastest session', () => {
  expect(screen.getByRole('button', { name: /Best/ })).toHaveTextContent(
    /Jan 5|5 Jan/,
  );
});
