import { createSquareRoute } from '../../../test/factories/routes';
import { createSession } from '../../../test/factories/sessions';
import { compareSplits, locateSplits } from './splits';

/** Each call has its own route copy, with other point ids on the same path. */
function createSplitSession(
  ...splits: { pointIndex: number; distanceM?: number; durationS?: number }[]
) {
  const route = createSquareRoute();
  const checkpointSplits = splits.map(
    ({ pointIndex, distanceM = 500, durationS = 150 }) => ({
      pointId: route.points[pointIndex].id,
      distanceM,
      durationS,
    }),
  );
  return { route, session: createSession(route, { checkpointSplits }) };
}

describe('locateSplits', () => {
  it('numbers a checkpoint by the route after a missed one', () => {
    const [split] = locateSplits(
      createSplitSession({ pointIndex: 2, distanceM: 1000 }),
    );

    expect(split.end.role).toEqual({ type: 'checkpoint', checkpointNumber: 2 });
  });

  it('treats the return to the start of a loop as the finish', () => {
    const entry = createSplitSession({ pointIndex: 0 });
    entry.route.points[0].label = 'Start line';

    const [split] = locateSplits(entry);

    expect(split.end).toMatchObject({ label: null, role: { type: 'finish' } });
  });
});

describe('compareSplits', () => {
  it('flags the fastest split of a row', () => {
    const [row] = compareSplits([
      createSplitSession({ pointIndex: 1, durationS: 150 }),
      createSplitSession({ pointIndex: 1, durationS: 140 }),
    ]);

    expect(row.splits).toMatchObject([
      { isFastest: false },
      { isFastest: true },
    ]);
  });

  it('has no split at a missed checkpoint', () => {
    const [firstRow] = compareSplits([
      createSplitSession({ pointIndex: 2, distanceM: 1000 }),
      createSplitSession({ pointIndex: 1 }, { pointIndex: 2 }),
    ]);

    expect(firstRow.splits).toMatchObject([null, { durationS: 150 }]);
  });

  it('does not rank a split that began in the middle of its leg', () => {
    const [row] = compareSplits([
      createSplitSession({ pointIndex: 1, distanceM: 200, durationS: 60 }),
      createSplitSession({ pointIndex: 1, durationS: 150 }),
      createSplitSession({ pointIndex: 1, durationS: 160 }),
    ]);

    expect(row.splits).toMatchObject([
      { isComparable: false, isFastest: false },
      { isComparable: true, isFastest: true },
      { isComparable: true, isFastest: false },
    ]);
  });

  it('flags nothing in a row with one split', () => {
    const [row] = compareSplits([
      createSplitSession({ pointIndex: 1 }),
      createSplitSession(),
    ]);

    expect(row.splits[0]?.isFastest).toBe(false);
  });
});
