import { startTestPhone } from '../../test/createTestPhone';
import { createRoute } from '../../test/factories/routes';
import { createSession, createTrack } from '../../test/factories/sessions';
import { readTrack } from './trackRepository';

it('reads a track of several blocks back unchanged', async () => {
  const route = createRoute();
  const session = createSession(route);
  const track = createTrack(session, 4500);
  const { runtime } = await startTestPhone({
    routes: [route],
    sessions: [{ session, route, track }],
  });

  expect(await readTrack(runtime.database, session.id)).toEqual(track);
});
