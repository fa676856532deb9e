import { startTestPhone } from '../../../test/createTestPhone';
import { createMarker, createRoute } from '../../../test/factories/routes';
import { createSession } from '../../../test/factories/sessions';
import { saveRouteChanges } from '../../lib/routes/saveRoute';
import { findBestSession, findSession } from './sessionRepository';

const route = createRoute();
const slowSession = createSession(route, { movingDurationS: 700 });
const fastSession = createSession(route, {
  movingDurationS: 900,
  routeDurationS: 600,
});
const partialSession = createSession(route, {
  movingDurationS: 100,
  routeDurationS: null,
});

async function startPhoneWithSessions() {
  const sessions = [slowSession, fastSession, partialSession].map(session => ({
    session,
    route,
    track: [],
  }));
  return (await startTestPhone({ routes: [route], sessions })).runtime;
}

it('reads a stored session back unchanged', async () => {
  const { database } = await startPhoneWithSessions();

  expect(await findSession(database, fastSession.id)).toEqual(fastSession);
});

describe('findBestSession', () => {
  it('returns the finished session with the lowest route time', async () => {
    const { database } = await startPhoneWithSessions();

    expect(await findBestSession(database, route.id)).toEqual(fastSession);
  });

  it.each([
    ['a rename', { name: 'Renamed' }],
    ['a new marker', { points: [...route.points, createMarker({ lat: 1 })] }],
  ])('keeps the best after %s', async (_, changes) => {
    const runtime = await startPhoneWithSessions();

    await saveRouteChanges(runtime, route.id, { ...route, ...changes });

    expect(await findBestSession(runtime.database, route.id)).toEqual(
      fastSession,
    );
  });

  it('resets the best after a point is moved', async () => {
    const runtime = await startPhoneWithSessions();

    await saveRouteChanges(runtime, route.id, {
      ...route,
      points: [route.points[0], { ...route.points[1], lat: 0.001 }],
    });

    expect(await findBestSession(runtime.database, route.id)).toBeNull();
  });
});
