import { startTestPhone } from '../../../test/createTestPhone';
import { createRoute } from '../../../test/factories/routes';
import { duplicateRoute } from './duplicateRoute';

it('shortens a 60-character name to make room for the suffix', async () => {
  const { runtime } = await startTestPhone();

  const copy = await duplicateRoute(
    runtime,
    createRoute({ name: 'a'.repeat(60) }),
    ' copy',
  );

  expect(copy.name).toBe(`${'a'.repeat(55)} copy`);
});

it('does not mark the copy of a synced route as synced', async () => {
  const { runtime } = await startTestPhone();

  const copy = await duplicateRoute(
    runtime,
    createRoute({ syncedToWatchAt: '2027-01-02T08:00:00.000Z' }),
    ' copy',
  );

  expect(copy.syncedToWatchAt).toBeNull();
});
