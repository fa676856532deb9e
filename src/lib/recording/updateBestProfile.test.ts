import { startTestWatch } from '../../../test/createTestWatch';
import { createRoute, createSquareRoute } from '../../../test/factories/routes';
import { createSession } from '../../../test/factories/sessions';
import { findWatchRoute } from '../../database/watch/watchRouteRepository';
import { updateBestProfile } from './updateBestProfile';

const route = createRoute();

/** Returns the stored profile after a session on a route whose best time is 300 s. */
async function applySession(
  routeDurationS: number | null,
  followedRoute = route,
) {
  const { runtime } = await startTestWatch({
    routes: [route],
    bestProgressProfile: [0, 300],
  });
  const session = createSession(followedRoute, { routeDurationS });
  await updateBestProfile(runtime.database, session, followedRoute);
  const watchRoute = await findWatchRoute(runtime.database, route.id);
  return watchRoute?.bestProgressProfile;
}

it('stores the profile of a faster session', async () => {
  expect(await applySession(299)).toEqual([0, 299]);
});

it('ignores a slower session', async () => {
  expect(await applySession(301)).toEqual([0, 300]);
});

it('ignores a Partial session', async () => {
  expect(await applySession(null)).toEqual([0, 300]);
});

it('ignores a session on a path that has changed since', async () => {
  const earlierRoute = createSquareRoute({ id: route.id });

  expect(await applySession(200, earlierRoute)).toEqual([0, 300]);
});
