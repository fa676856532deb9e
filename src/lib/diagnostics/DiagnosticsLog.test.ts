import { startTestPhone } from '../../../test/createTestPhone';
import type { PhoneRuntime } from '../phoneRuntime';
import { saveSettings } from '../settings/saveSettings';
import { DiagnosticsLog } from './DiagnosticsLog';

async function readStoredEvents({ database, clock }: PhoneRuntime) {
  return (await DiagnosticsLog.load(database, clock))
    .getEntries()
    .map(entry => entry.event);
}

it('keeps only the newest 200 entries', async () => {
  const { runtime } = await startTestPhone();
  const events = Array.from({ length: 205 }, (_, index) => `Event ${index}`);

  events.forEach(event => runtime.diagnostics.logEvent(event));

  expect(await readStoredEvents(runtime)).toEqual(events.slice(5));
});

it('writes nothing while diagnostics are off', async () => {
  const { runtime } = await startTestPhone();
  await saveSettings(runtime, { diagnosticsEnabled: false });

  runtime.diagnostics.logEvent('Route save failed');

  expect(await readStoredEvents(runtime)).toEqual([]);
});

it('omits the names and coordinates that an error message quotes', async () => {
  const { runtime } = await startTestPhone();

  runtime.diagnostics.logEvent(
    'Export failed',
    new Error('ENOSPC: cannot write Home Loop.gpx at 37.77'),
  );

  expect(runtime.diagnostics.getEntries()[0].cause).toBe('Error: ENOSPC');
});

it('stores an entry whose write failed together with the next entry', async () => {
  const { phone, runtime } = await startTestPhone();
  phone.storage.writeError = new Error('database or disk is full');
  runtime.diagnostics.logEvent('First');
  await readStoredEvents(runtime);
  phone.storage.writeError = null;

  runtime.diagnostics.logEvent('Second');

  expect(await readStoredEvents(runtime)).toEqual(['First', 'Second']);
});
