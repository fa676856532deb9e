import { screen } from '@testing-library/react-native';
import { createTestPhone } from '../createTestPhone';
import { createRoute } from '../factories/routes';
import { createSession, createTrack } from '../factories/sessions';
import { pressControl } from '../pressControl';
import { renderPhoneApp } from '../renderPhoneApp';

async function requestDeletionOfRouteWithTwoSessions() {
  const route = createRoute({ name: 'River Run' });
  const sessions = [createSession(route), createSession(route)].map(
    session => ({ session, route, track: createTrack(session, 10) }),
  );
  const phone = await createTestPhone({ routes: [route], sessions });
  await renderPhoneApp(phone);
  await pressControl(/River Run/);
  await pressControl('Delete route');
  return phone;
}

it('counts the sessions in the confirmation', async () => {
  await requestDeletionOfRouteWithTwoSessions();

  expect(
    screen.getByText(/“River Run” and its 2 sessions will be deleted/),
  ).toBeOnTheScreen();
});

it('deletes the route and both sessions on confirmation', async () => {
  const phone = await requestDeletionOfRouteWithTwoSessions();

  await pressControl('Delete');

  expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
  expect(
    phone.storage.sqlite.exec(
      'SELECT id FROM sessions UNION SELECT sessionId FROM trackBlocks',
    ),
  ).toEqual([]);
});

it('keeps both sessions on Cancel', async () => {
  await requestDeletionOfRouteWithTwoSessions();

  await pressControl('Cancel');

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});
