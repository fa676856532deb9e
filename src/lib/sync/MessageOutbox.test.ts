import { startTestPhone } from '../../../test/createTestPhone';
import { createRoute } from '../../../test/factories/routes';
import { startTestWatch } from '../../../test/createTestWatch';
import { waitForSync } from '../../../test/waitForSync';
import { sendRouteToWatch } from './watchRoutes';

const route = createRoute();

/** The watch loses its acks, so the phone has sent the route once and waits. */
async function sendUnacknowledgedRoute({ hasTimers = true } = {}) {
  const { phone, runtime } = await startTestPhone({ routes: [route] });
  const { watch } = await startTestWatch();
  phone.watchLink.pairWith(watch.watchLink);
  await waitForSync();
  watch.watchLink.isDroppingAcks = true;
  if (!hasTimers) {
    jest.spyOn(phone.clock, 'scheduleTimeout').mockReturnValue(() => undefined);
  }
  await sendRouteToWatch(runtime, route.id);
  await waitForSync();

  async function countAttemptsAfter(durationMs: number) {
    phone.clock.advanceTime(durationMs);
    await waitForSync();
    return phone.watchLink.sentMessages.filter(
      ({ type }) => type === 'route.upsert',
    ).length;
  }
  return { phone, watch, runtime, countAttemptsAfter };
}

it('retries after 15 s and then after 30 s', async () => {
  const { countAttemptsAfter } = await sendUnacknowledgedRoute();

  expect(await countAttemptsAfter(14_999)).toBe(1);
  expect(await countAttemptsAfter(1)).toBe(2);
  expect(await countAttemptsAfter(29_999)).toBe(2);
  expect(await countAttemptsAfter(1)).toBe(3);
});

it('stops retrying after the ack', async () => {
  const { watch, countAttemptsAfter } = await sendUnacknowledgedRoute();
  watch.watchLink.isDroppingAcks = false;

  expect(await countAttemptsAfter(15_000)).toBe(2);
  expect(await countAttemptsAfter(900_000)).toBe(2);
});

it('retries at once when the link reconnects', async () => {
  const { phone, countAttemptsAfter } = await sendUnacknowledgedRoute();

  phone.watchLink.setStatus('outOfRange');
  phone.watchLink.setStatus('connected');

  expect(await countAttemptsAfter(0)).toBe(2);
});

it('runs a due retry on a received message while timers are stopped', async () => {
  const { phone, countAttemptsAfter } = await sendUnacknowledgedRoute({
    hasTimers: false,
  });
  phone.clock.advanceTime(15_000);

  await phone.watchLink.receiveMessage({
    type: 'ack',
    id: 'other',
    supersededAt: null,
  });

  expect(await countAttemptsAfter(0)).toBe(2);
});

it('reads no sent entry after a commit until its retry is due', async () => {
  const { runtime } = await sendUnacknowledgedRoute();
  const executeSql = jest.spyOn(runtime.database, 'executeSql');

  await runtime.database.runTransaction(() => Promise.resolve());
  await waitForSync();

  expect(executeSql).toHaveBeenCalledTimes(1);
  await expect(executeSql.mock.results[0].value).resolves.toEqual([]);
});

it('retries after a failed send', async () => {
  const { phone, countAttemptsAfter } = await sendUnacknowledgedRoute();

  jest
    .spyOn(phone.watchLink, 'send')
    .mockRejectedValueOnce(new Error('Timeout'));

  expect(await countAttemptsAfter(15_000)).toBe(1);
  expect(await countAttemptsAfter(30_000)).toBe(2);
});

it('sends nothing after the runtime stops', async () => {
  const { runtime, countAttemptsAfter } = await sendUnacknowledgedRoute();

  await runtime.stopRuntime();

  expect(await countAttemptsAfter(900_000)).toBe(1);
});
