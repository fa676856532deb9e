import { startTestWatch } from '../../../test/createTestWatch';
import { createRoute } from '../../../test/factories/routes';
import { startAttempt } from '../../domain/guidance/attempt';
import type { GuidanceState } from '../../domain/guidance/guidanceState';
import type { RouteTiming } from '../../domain/guidance/routeTiming';
import { createSessionState } from '../../domain/recording/reduceSessionState';
import {
  findUnsavedSession,
  insertUnsavedSession,
  writeSessionState,
} from './unsavedSessionRepository';

const split = { pointId: 'bridge', distanceM: 500, durationS: 100 };
const attempt = startAttempt({
  progressDistanceM: 0,
  movingTimeS: 0,
  recordedDistanceM: 0,
});
const storedState = createState({});

it.each([
  ['a split', { attempt: createAttempt({ checkpointSplits: [split] }) }],
  ['a profile step', { attempt: createAttempt({ progressProfile: [0, 5] }) }],
  [
    'an abandoned attempt',
    { abandonedAttempt: createAttempt({ checkpointSplits: [split] }) },
  ],
  [
    'a change outside the histories',
    { attempt: createAttempt({ hasSkipped: true }) },
  ],
])('reads the whole state after %s', async (_, changes) => {
  const database = await createDatabase();
  const state = createState(changes);

  await writeSessionState(database, state, storedState);

  expect((await findUnsavedSession(database))?.state).toEqual(state);
});

it('does not write unchanged splits again', async () => {
  const executeSql = jest.fn();
  const state = createState({
    attempt: createAttempt({ checkpointSplits: [split] }),
  });

  await writeSessionState({ executeSql }, { ...state }, state);

  expect(executeSql.mock.calls).toEqual([
    [expect.any(String), ['session', expect.not.stringContaining('bridge')]],
  ]);
});

function createAttempt(overrides: Partial<RouteTiming>) {
  return { ...attempt, timing: { ...attempt.timing, ...overrides } };
}

function createState(overrides: Partial<GuidanceState>) {
  const state = createSessionState('session', 0, 0);
  return { ...state, guidance: { ...state.guidance, attempt, ...overrides } };
}

/** Holds `storedState`. */
async function createDatabase() {
  const { database } = (await startTestWatch()).runtime;
  await insertUnsavedSession(database, 'session', {
    route: createRoute(),
    bestProgressProfile: null,
  });
  await writeSessionState(database, storedState, null);
  return database;
}
