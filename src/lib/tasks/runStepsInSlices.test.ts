import { runStepsInSlices } from './runStepsInSlices';

/** Three steps, each of which takes `stepDurationMs` and appends its name to `events`. */
function* createSteps(events: string[], stepDurationMs: number) {
  for (const stepName of ['first', 'second', 'third']) {
    events.push(stepName);
    jest.setSystemTime(Date.now() + stepDurationMs);
    yield;
  }
  return 'result';
}

beforeEach(() => jest.useFakeTimers());

it('completes short work without a timer', async () => {
  const result = await runStepsInSlices(createSteps([], 1));

  expect(result).toBe('result');
});

it('lets a pending task run once a slice is used up', async () => {
  const events: string[] = [];
  setTimeout(() => events.push('touch'), 0);

  void runStepsInSlices(createSteps(events, 20));
  await jest.runAllTimersAsync();

  expect(events).toEqual(['first', 'second', 'touch', 'third']);
});

it('runs no further step after an abort', async () => {
  const events: string[] = [];
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  runStepsInSlices(createSteps(events, 40), controller.signal).catch(() =>
    events.push('rejection'),
  );
  await jest.runAllTimersAsync();

  expect(events).toEqual(['first', 'rejection']);
});
