import { screen } from '@testing-library/react-native';
import { createCheckpoint, createRoute } from '../../test/factories/routes';
import { createRecordedSession } from '../../test/factories/sessions';
import { pressControl } from '../../test/pressControl';
import {
  CHART_WIDTH,
  compareListedSessions,
  dragAlongChart,
  getMapLines,
  getMarkerPosition,
  openComparison,
  openSessionList,
} from '../../test/reviewActions';
import type { Session } from '../domain/sessions/types';
import { lightPalette } from '../styles/colors';

const TIME_GAP_CHART = 'Time behind the best along the route';

const route = createRoute();
const earlierRoute = createRoute({
  id: route.id,
  updatedAt: '2026-12-01T08:00:00.000Z',
  points: [createCheckpoint(), createCheckpoint({ lat: 0.01 })],
});
const earlierPathSession = createRecordedSession(earlierRoute, {
  startAt: '2026-12-20T07:00:00.000Z',
});

/** One session a day, newest first, so that the letters follow the order of `overrides`. */
function createSessions(...overrides: Partial<Session>[]) {
  return overrides.map((fields, index) =>
    createRecordedSession(route, {
      startAt: `2027-01-0${9 - index}T07:00:00.000Z`,
      ...fields,
    }),
  );
}

function countLinesByColor() {
  return lightPalette.trackColors.map(color => getMapLines(color).length);
}

describe('the table', () => {
  it('flags the lowest route time, not the lowest duration', async () => {
    await openComparison(
      createSessions({}, { movingDurationS: 900, routeDurationS: 590 }),
    );

    expect(
      screen.getByLabelText('Route time, A 10:00, B 9:50 fastest'),
    ).toBeOnTheScreen();
  });

  it('flags the lowest duration when no session finished', async () => {
    await openComparison(
      createSessions(
        { routeDurationS: null },
        { movingDurationS: 300, routeDurationS: null },
      ),
    );

    expect(
      screen.getByLabelText('Duration, A 10:00, B 5:00 fastest'),
    ).toBeOnTheScreen();
  });

  it('marks a Partial session', async () => {
    await openComparison(createSessions({}, { routeDurationS: null }));

    expect(
      screen.getByRole('button', { name: /^Session B.*Partial$/ }),
    ).toBeOnTheScreen();
  });

  it('uses the chosen unit', async () => {
    await openComparison(createSessions({}, {}), { settings: { unit: 'mi' } });

    expect(
      screen.getByLabelText('Distance (mi), A 0.69, B 0.69'),
    ).toBeOnTheScreen();
  });

  it('adds the start time for two sessions of one day', async () => {
    await openComparison(
      createSessions({}, { startAt: '2027-01-09T05:30:00.000Z' }),
    );

    expect(
      screen.getByRole('button', { name: /^Session B.*5:30/ }),
    ).toBeOnTheScreen();
  });

  it('adds the year for sessions a year apart', async () => {
    await openComparison(
      createSessions({}, { startAt: '2026-01-09T07:00:00.000Z' }),
    );

    expect(
      screen.getByRole('button', { name: /^Session B.*2026/ }),
    ).toBeOnTheScreen();
  });
});

describe('the map', () => {
  it('shows only the track of a pressed column', async () => {
    await openComparison(createSessions({}, {}));

    await pressControl(/^Session B/);

    expect(countLinesByColor()).toEqual([0, 1, 0, 0]);
  });

  it('shows the planned line of a pressed column', async () => {
    await openComparison([...createSessions({}), earlierPathSession]);

    await pressControl(/^Session B/);

    expect(getMapLines(lightPalette.plannedLine)[0]).toContainEqual({
      lat: 0.01,
      lng: 0,
    });
  });

  it('shows every track after a second press', async () => {
    await openComparison(createSessions({}, {}));
    await pressControl(/^Session B/);

    await pressControl(/^Session B/);

    expect(countLinesByColor()).toEqual([1, 1, 0, 0]);
  });

  it('names a session that has no track', async () => {
    const [first, second] = createSessions({}, {});

    await openComparison([first, { ...second, track: [] }]);

    expect(
      screen.getByText('No GPS track was recorded for B.'),
    ).toBeOnTheScreen();
  });
});

describe('sessions that share a path', () => {
  it('have their splits side by side', async () => {
    const split = { pointId: route.points[1].id, distanceM: 1111.95 };

    await openComparison(
      createSessions(
        { checkpointSplits: [{ ...split, durationS: 600 }] },
        { checkpointSplits: [{ ...split, durationS: 627 }] },
      ),
    );

    expect(
      screen.getByLabelText('Finish, A 10:00 fastest, B 10:27'),
    ).toBeOnTheScreen();
  });

  it('show their time behind the best during a drag', async () => {
    await openComparison(createSessions({}, { movingDurationS: 627 }));

    dragAlongChart(TIME_GAP_CHART, 'A', CHART_WIDTH);

    expect(screen.getByLabelText(TIME_GAP_CHART)).toHaveAccessibilityValue({
      text: /^1\.11 km · A\s0:00 · B\s\+0:27$/,
    });
  });

  it('show on the map where a slower one was when the best finished', async () => {
    await openComparison(createSessions({}, { movingDurationS: 1200 }));

    dragAlongChart(TIME_GAP_CHART, 'A', CHART_WIDTH);

    expect(getMarkerPosition(screen.getByLabelText('Session B'))).toEqual({
      lat: 0,
      lng: 0.005,
    });
  });

  it('need two finishes for the chart', async () => {
    await openComparison(createSessions({}, { routeDurationS: null }));

    expect(screen.getByText(/This chart needs two sessions/)).toBeOnTheScreen();
  });
});

describe('sessions on different paths', () => {
  it('get a note in place of the chart', async () => {
    await openComparison([...createSessions({}), earlierPathSession]);

    expect(screen.getByText(/can’t be compared/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(TIME_GAP_CHART)).toBeNull();
  });

  it('get a note that names those on the same path', async () => {
    await openComparison([...createSessions({}, {}), earlierPathSession]);

    expect(screen.getByText(/on the same line: A, B\./)).toBeOnTheScreen();
  });
});

it('says when the selected sessions no longer exist', async () => {
  const { storage } = await openSessionList(createSessions({}, {}));
  storage.sqlite.run('DELETE FROM sessions');

  await compareListedSessions();

  expect(screen.getByText('Nothing to compare')).toBeOnTheScreen();
});
