import { act, render, screen } from '@testing-library/react-native';
import { createTestWatch } from '../../../test/createTestWatch';
import { createPosition, createRoute } from '../../../test/factories/routes';
import { flushUpdates } from '../../../test/flushUpdates';
import { pressControl } from '../../../test/pressControl';
import {
  renderWatchApp,
  renderWatchSession,
} from '../../../test/renderWatchApp';
import { moveWatch } from '../../../test/simulation/watchMovement';
import { WatchApp } from '../../../WatchApp';
import { NewerProtocolError } from '../../domain/sync/linkErrors';

it('shows a session that continued while no UI was attached', async () => {
  const { watch, view, host } = await renderWatchSession(createRoute());
  view.unmount();
  await moveWatch(watch, [createPosition(0, 0), createPosition(300, 0)]);

  render(<WatchApp host={host} />);
  await flushUpdates();

  expect(screen.getByLabelText('1:00, 0.30 km, —')).toBeOnTheScreen();
});

it('asks for an update when the phone has a newer protocol', async () => {
  const watch = await createTestWatch();
  await renderWatchApp(watch);

  act(() => watch.watchLink.reportError(new NewerProtocolError()));

  expect(screen.getByText('Update Waylark')).toBeOnTheScreen();
});

it('does not interrupt a session with a sync notice', async () => {
  const { watch } = await renderWatchSession(createRoute());

  act(() => watch.watchLink.reportError(new NewerProtocolError()));

  expect(screen.queryByText('Update Waylark')).not.toBeOnTheScreen();
});

it('opens the database on a retry', async () => {
  const watch = await createTestWatch();
  jest
    .spyOn(watch, 'openSqlConnection')
    .mockRejectedValueOnce(new Error('unable to open database'));
  await renderWatchApp(watch);

  await pressControl('Try again');

  expect(screen.getByText('Send a route from your phone')).toBeOnTheScreen();
});

it('explains a database of a newer version', async () => {
  const watch = await createTestWatch();
  watch.storage.sqlite.run('PRAGMA user_version = 99');

  await renderWatchApp(watch);

  expect(
    screen.getByText(/A newer version saved your routes/),
  ).toBeOnTheScreen();
});

describe('after a screen has thrown', () => {
  async function crashDuringSession() {
    const { watch, view, host } = await renderWatchSession(createRoute());
    view.unmount();
    // React reports each caught error on the console.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(watch.display, 'onRotaryScroll').mockImplementationOnce(() => {
      throw new Error('The display module is missing');
    });
    render(<WatchApp host={host} />);
    await flushUpdates();
    consoleError.mockRestore();
    return watch;
  }

  it('shows a message', async () => {
    await crashDuringSession();

    expect(screen.getByText('Something failed')).toBeOnTheScreen();
  });

  it('returns to the session, which kept recording', async () => {
    const watch = await crashDuringSession();
    await moveWatch(watch, [createPosition(0, 0), createPosition(300, 0)]);

    await pressControl('Try again');

    expect(screen.getByLabelText('1:00, 0.30 km, —')).toBeOnTheScreen();
  });
});
