import fc from 'fast-check';
import {
  createCheckpoint,
  createPosition,
  createRoute,
  createSquareRoute,
} from '../../../test/factories/routes';
import { GuidanceReplay } from '../../../test/simulation/GuidanceReplay';
import { simulateMovement } from '../../../test/simulation/routeSimulator';
import type { LatLng } from '../geometry/types';
import { getPathLine } from '../routes/routePath';
import type { Route } from '../routes/types';
import { progressProfileSchema } from '../sessions/sessionSchema';
import { selectGuidanceResult } from './guidanceResult';

const GRID_STEP_M = 150;

/** Checkpoints on a small grid, so that legs often cross, overlap, repeat and have no length. */
const routeArbitrary = fc
  .record({
    cells: fc.array(fc.tuple(fc.nat(3), fc.nat(3)), {
      minLength: 2,
      maxLength: 8,
    }),
    loop: fc.boolean(),
  })
  .map(({ cells, loop }) =>
    createRoute({
      loop,
      points: cells.map(([column, row]) =>
        createCheckpoint(
          createPosition(column * GRID_STEP_M, row * GRID_STEP_M),
        ),
      ),
    }),
  )
  .filter(route => route.totalDistanceM > 0);

const movementArbitrary = fc.record({
  speedMps: fc.integer({ min: 2, max: 12 }),
  noiseM: fc.integer({ min: 0, max: 4 }),
  seed: fc.nat(),
});

interface SimulatedSession {
  route: Route;
  fixes: LatLng[];
  speedMps: number;
}

function assertProperty(check: (session: SimulatedSession) => void) {
  fc.assert(
    fc.property(routeArbitrary, movementArbitrary, (route, movement) => {
      const fixes = simulateMovement(getPathLine(route), movement);
      check({ route, fixes, speedMps: movement.speedMps });
    }),
    { seed: 4, numRuns: 100 },
  );
}

function replayToResult({ route, fixes }: SimulatedSession) {
  const replay = new GuidanceReplay(route);
  replay.addFixes(fixes);
  return selectGuidanceResult(replay.plan, replay.state);
}

describe('on random routes with GPS noise', () => {
  it('announces each checkpoint before the end once and in order', () => {
    assertProperty(({ route, fixes }) => {
      const steps = new GuidanceReplay(route).addFixes(fixes);

      const events = steps.flatMap(step => step.events);
      expect(events.filter(({ type }) => type === 'checkpoint')).toEqual(
        getPathLine(route)
          .slice(0, -1)
          .map(point => ({ type: 'checkpoint', point })),
      );
    });
  });

  it('finishes once, in the last 50 m', () => {
    assertProperty(({ route, fixes, speedMps }) => {
      const steps = new GuidanceReplay(route).addFixes(fixes);

      const remainingDistancesM = steps.flatMap(({ events }, index) =>
        events
          .filter(({ type }) => type === 'finish')
          .map(() => route.totalDistanceM - index * speedMps),
      );
      expect(remainingDistancesM).toHaveLength(1);
      expect(remainingDistancesM[0]).toBeLessThan(50);
    });
  });

  it('gives no warning', () => {
    assertProperty(({ route, fixes }) => {
      const steps = new GuidanceReplay(route).addFixes(fixes);

      const warnings = steps
        .flatMap(step => step.events)
        .filter(({ type }) => ['offRoute', 'wrongWay'].includes(type));
      expect(warnings).toEqual([]);
    });
  });

  it('gives the same progress and events when restarted at every fix', () => {
    assertProperty(({ route, fixes }) => {
      const expectedSteps = new GuidanceReplay(route).addFixes(fixes);
      const replay = new GuidanceReplay(route);

      const steps = fixes.map(fix => {
        replay.restoreFromJson();
        return replay.addFix(fix);
      });

      expect(JSON.stringify(steps)).toBe(JSON.stringify(expectedSteps));
    });
  });

  it('gives splits that add up to the route time', () => {
    assertProperty(session => {
      const { checkpointSplits, routeDurationS } = replayToResult(session);

      expect(
        checkpointSplits.reduce((sumS, split) => sumS + split.durationS, 0),
      ).toBe(routeDurationS);
    });
  });

  it('gives a progress profile that never decreases', () => {
    assertProperty(session => {
      const { progressProfile } = replayToResult(session);

      expect(progressProfile).toEqual(
        [...progressProfile].sort((first, second) => first - second),
      );
    });
  });
});

it('limits the progress profile of a 100 km route to 500 valid values', () => {
  const route = createRoute({
    points: [createCheckpoint(), createCheckpoint(createPosition(100_000, 0))],
  });
  const fixes = simulateMovement(route.points, { speedMps: 20 });

  const { progressProfile } = replayToResult({ route, fixes, speedMps: 20 });

  expect(progressProfileSchema.parse(progressProfile)).toHaveLength(500);
});

it('keeps the state under 3 KB during ten hours of going back and forth', () => {
  const replay = new GuidanceReplay(createSquareRoute());
  const line = Array.from({ length: 241 }, (_, index) =>
    createPosition(50 + (index % 2) * 450, 0),
  );

  replay.addFixes(simulateMovement(line, { speedMps: 3, noiseM: 3 }));

  expect(JSON.stringify(replay.state).length).toBeLessThan(3000);
});
