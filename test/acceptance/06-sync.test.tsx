import { createRoute } from '../factories/routes';
import { pressControl } from '../pressControl';
import { renderPairedApps } from '../renderPairedApps';

async function openRouteDetail() {
  const apps = await renderPairedApps({
    routes: [createRoute({ name: 'River Run' })],
  });
  await pressControl(/River Run/);
  return apps;
}

it('lists a sent route in the watch Route picker', async () => {
  const { phoneScreen, watchScreen } = await openRouteDetail();

  await pressControl('Send to watch');

  expect(
    watchScreen.getByRole('button', { name: 'River Run, 1.11 km' }),
  ).toBeOnTheScreen();
  expect(
    phoneScreen.getByRole('status', { name: 'On watch' }),
  ).toBeOnTheScreen();
});

it('holds the route while the watch is out of range', async () => {
  const { phoneScreen, watchScreen, setLinkStatus } = await openRouteDetail();
  await setLinkStatus('outOfRange');

  await pressControl('Send to watch');

  expect(
    phoneScreen.getByRole('status', { name: 'Waiting to send' }),
  ).toBeOnTheScreen();
  expect(
    watchScreen.getByText('Send a route from your phone'),
  ).toBeOnTheScreen();
});

it('sends the waiting route when the watch is back in range', async () => {
  const { watchScreen, setLinkStatus } = await openRouteDetail();
  await setLinkStatus('outOfRange');
  await pressControl('Send to watch');

  await setLinkStatus('connected');

  expect(watchScreen.getByText('River Run')).toBeOnTheScreen();
});

it('removes a deleted route from the Route picker', async () => {
  const { watchScreen } = await openRouteDetail();
  await pressControl('Send to watch');

  await pressControl('Delete route');
  await pressControl('Delete');

  expect(
    watchScreen.getByText('Send a route from your phone'),
  ).toBeOnTheScreen();
});
