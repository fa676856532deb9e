import { createCheckpoint, createRoute } from '../../../test/factories/routes';
import { createSession } from '../../../test/factories/sessions';
import { buildComparison, type ComparedSession } from './comparison';
import type { Session } from './types';

const route = createRoute();
const movedRoute = createRoute({
  id: route.id,
  points: [createCheckpoint(), createCheckpoint({ lng: 0.02 })],
});

function createEntry(overrides: Partial<Session> = {}, routeCopy = route) {
  return { session: createSession(routeCopy, overrides), route: routeCopy };
}

function getIds(entries: ComparedSession[] = []) {
  return entries.map(({ session }) => session.id);
}

describe('the selection', () => {
  it.each([1, 5])('refuses a session count of %i', length => {
    expect(
      buildComparison(Array.from({ length }, () => createEntry())),
    ).toBeNull();
  });

  it('refuses sessions of different routes', () => {
    expect(
      buildComparison([createEntry(), createEntry({}, createRoute())]),
    ).toBeNull();
  });

  it('is ordered newest first', () => {
    const comparison = buildComparison([
      createEntry({ id: 'older', startAt: '2027-01-05T07:00:00.000Z' }),
      createEntry({ id: 'newer', startAt: '2027-01-09T07:00:00.000Z' }),
    ]);

    expect(getIds(comparison?.sessions)).toEqual(['newer', 'older']);
  });
});

describe('the best session', () => {
  it('has the lowest route time, whatever its duration', () => {
    const comparison = buildComparison([
      createEntry({ id: 'fastest', movingDurationS: 900, routeDurationS: 590 }),
      createEntry({ movingDurationS: 600, routeDurationS: 600 }),
    ]);

    expect(comparison?.best.session.id).toBe('fastest');
  });

  it('is not a shorter Partial session', () => {
    const comparison = buildComparison([
      createEntry({ id: 'finished', movingDurationS: 600 }),
      createEntry({ movingDurationS: 60, routeDurationS: null }),
    ]);

    expect(comparison?.best.session.id).toBe('finished');
  });

  it('has the lowest duration when no session finished', () => {
    const comparison = buildComparison([
      createEntry({
        id: 'shortest',
        movingDurationS: 200,
        routeDurationS: null,
      }),
      createEntry({ movingDurationS: 300, routeDurationS: null }),
    ]);

    expect(comparison?.best.session.id).toBe('shortest');
  });

  it('is the earlier of two equal times', () => {
    const comparison = buildComparison([
      createEntry({ id: 'earlier', startAt: '2027-01-05T07:00:00.000Z' }),
      createEntry({ startAt: '2027-01-09T07:00:00.000Z' }),
    ]);

    expect(comparison?.best.session.id).toBe('earlier');
  });
});

describe('time gaps', () => {
  it('cover sessions from before and after a rename', () => {
    const comparison = buildComparison([
      createEntry(),
      createEntry({}, { ...route, name: 'Renamed' }),
    ]);

    expect(comparison?.timeGaps).toHaveLength(2);
  });

  it('cover the sessions that share a path when the best followed another', () => {
    const comparison = buildComparison([
      createEntry({ movingDurationS: 100 }, movedRoute),
      createEntry({ id: 'first' }),
      createEntry({ id: 'second' }),
    ]);

    expect(getIds(comparison?.timeGaps)).toEqual(['first', 'second']);
  });

  it('are empty when no two sessions share a path', () => {
    expect(
      buildComparison([createEntry(), createEntry({}, movedRoute)])?.timeGaps,
    ).toEqual([]);
  });

  it('omit a Partial session', () => {
    const comparison = buildComparison([
      createEntry({ id: 'first' }),
      createEntry({ routeDurationS: null }),
      createEntry({ id: 'second' }),
    ]);

    expect(getIds(comparison?.timeGaps)).toEqual(['first', 'second']);
  });
});
