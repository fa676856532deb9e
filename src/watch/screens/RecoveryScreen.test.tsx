import { screen } from '@testing-library/react-native';
import { createPosition, createRoute } from '../../../test/factories/routes';
import { pressControl } from '../../../test/pressControl';
import {
  advanceWatchTime,
  moveRenderedWatch,
  renderWatchApp,
  renderWatchSession,
} from '../../../test/renderWatchApp';

/** Kills the app 5 s after the athlete has covered 300 m. */
async function killSession() {
  const { watch, killApp } = await renderWatchSession(createRoute());
  await moveRenderedWatch(watch, [
    createPosition(0, 0),
    createPosition(300, 0),
  ]);
  await advanceWatchTime(watch, 5);
  await killApp();
  return watch;
}

it('resumes with guidance where it was', async () => {
  await renderWatchApp(await killSession());

  await pressControl('Resume');

  expect(screen.getByLabelText('0.81 km left')).toBeOnTheScreen();
});

it('ends with the recorded distance', async () => {
  await renderWatchApp(await killSession());

  await pressControl('End');

  expect(screen.getByLabelText('0.30 km')).toBeOnTheScreen();
});

it('explains that Resume needs location when it was revoked', async () => {
  const watch = await killSession();
  watch.permissions.deniedNames.add('location');
  await renderWatchApp(watch);

  await pressControl('Resume');

  expect(screen.getByText('Location is off')).toBeOnTheScreen();
});
