import { screen } from '@testing-library/react-native';
import {
  createCheckpoint,
  createRoute,
  createSquareRoute,
} from '../../test/factories/routes';
import { createRecordedSession } from '../../test/factories/sessions';
import { pressControl } from '../../test/pressControl';
import {
  getMapLines,
  openSessionDetail,
  openSessionList,
  pressSessionRow,
} from '../../test/reviewActions';
import { lightPalette } from '../styles/colors';

const route = createRoute();
const movedRoute = createRoute({
  id: route.id,
  updatedAt: '2027-01-09T09:00:00.000Z',
  points: [createCheckpoint(), createCheckpoint({ lat: 0.01 })],
});

describe('statistics', () => {
  it.each([
    'Duration 10:00',
    'Distance 2.50 km',
    'Pace 4:00 /km',
    'Average speed 15.0 km/h',
    'Route time 9:00',
    'Points reached 1 of 2',
    'Average 141 bpm',
    'Maximum 170 bpm',
    'Minimum 120 bpm',
    'Status Transferred from your watch',
  ])('include "%s" as stored, whatever the track holds', async label => {
    await openSessionDetail(
      createRecordedSession(route, {
        distanceM: 2500,
        routeDurationS: 540,
        pointsReached: 1,
        avgHr: 141,
        status: 'transferred',
      }),
    );

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('keep the date and time of UTC+13 on a phone at UTC−5', async () => {
    const phone = await openSessionList([
      createRecordedSession(route, {
        startAt: '2027-01-09T18:00:00.000Z',
        utcOffsetMinutes: 780,
      }),
    ]);
    phone.clock.utcOffsetMinutes = -300;

    await pressControl(/Jan 10|10 Jan/);

    expect(
      screen.getByRole('heading', { name: /^Sunday.* 10\b/ }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Start 0?7:00/)).toBeOnTheScreen();
  });

  it('name the day of an end after midnight', async () => {
    await openSessionDetail(
      createRecordedSession(route, { startAt: '2027-01-09T23:55:00.000Z' }),
    );

    expect(screen.getByLabelText(/^End Sun/)).toBeOnTheScreen();
  });
});

describe('the result', () => {
  it('is Best for the fastest finish', async () => {
    await openSessionDetail(createRecordedSession(route));

    expect(screen.getByText('Best')).toBeOnTheScreen();
  });

  it('is the time behind the best for a slower finish', async () => {
    await openSessionList([
      createRecordedSession(route, { routeDurationS: 567 }),
      createRecordedSession(route, {
        routeDurationS: 540,
        startAt: '2027-01-05T07:00:00.000Z',
      }),
    ]);

    await pressSessionRow();

    expect(
      screen.getByText('Start to finish in 9:27, 0:27 behind your best.'),
    ).toBeOnTheScreen();
  });

  it('is Partial, with an explanation, without a route time', async () => {
    await openSessionDetail(
      createRecordedSession(route, { routeDurationS: null }),
    );

    expect(screen.getByText('Partial')).toBeOnTheScreen();
    expect(screen.getByText(/didn’t cover the route/)).toBeOnTheScreen();
  });

  it('is not Best after the path has changed', async () => {
    await openSessionDetail(createRecordedSession(route), {
      routes: [movedRoute],
    });

    expect(screen.queryByText('Best')).toBeNull();
  });
});

describe('the planned route', () => {
  it('has no notice while it is unchanged', async () => {
    await openSessionDetail(createRecordedSession(route));

    expect(screen.queryByText('Route changed since this session')).toBeNull();
  });

  it('has a notice after an edit', async () => {
    await openSessionDetail(createRecordedSession(route), {
      routes: [movedRoute],
    });

    expect(
      screen.getByText('Route changed since this session'),
    ).toBeOnTheScreen();
  });

  it('is drawn as it was during the session', async () => {
    await openSessionDetail(createRecordedSession(route), {
      routes: [movedRoute],
    });

    expect(getMapLines(lightPalette.plannedLine)).toEqual([
      [
        { lat: 0, lng: 0 },
        { lat: 0, lng: 0.01 },
      ],
    ]);
  });
});

describe('splits', () => {
  it('have a title, time, distance and pace', async () => {
    const square = createSquareRoute();
    const checkpointSplits = [
      { pointId: square.points[1].id, distanceM: 500, durationS: 135 },
    ];

    await openSessionDetail(
      createRecordedSession(square, { checkpointSplits }),
    );

    expect(
      screen.getByLabelText('Checkpoint 1, 2:15, 0.50 km, 4:30 /km'),
    ).toBeOnTheScreen();
  });

  it('say how to get more when the finish is the only one', async () => {
    const checkpointSplits = [
      { pointId: route.points[1].id, distanceM: 1112, durationS: 300 },
    ];

    await openSessionDetail(createRecordedSession(route, { checkpointSplits }));

    expect(screen.getByText(/Edit the route to add some/)).toBeOnTheScreen();
  });

  it('beyond the tenth appear on request', async () => {
    const points = Array.from({ length: 13 }, (_, index) =>
      createCheckpoint({ lng: index / 1000 }),
    );
    const checkpointSplits = points
      .slice(1)
      .map(point => ({ pointId: point.id, distanceM: 111, durationS: 30 }));
    await openSessionDetail(
      createRecordedSession(createRoute({ points }), { checkpointSplits }),
    );

    await pressControl('Show 2 more splits');

    expect(screen.getByLabelText(/^Finish, 0:30/)).toBeOnTheScreen();
  });
});

it('says when the session no longer exists', async () => {
  const phone = await openSessionList([createRecordedSession(route)]);
  phone.storage.sqlite.run('DELETE FROM sessions');

  await pressSessionRow();

  expect(screen.getByText('Session not found')).toBeOnTheScreen();
});

it('loads the session on a retry after a failed read', async () => {
  const { storage } = await openSessionList([createRecordedSession(route)]);
  storage.sqlite.run('ALTER TABLE routeCopies RENAME TO unavailable');
  await pressSessionRow();
  storage.sqlite.run('ALTER TABLE unavailable RENAME TO routeCopies');

  await pressControl('Try again');

  expect(screen.getByLabelText('Duration 10:00')).toBeOnTheScreen();
});
