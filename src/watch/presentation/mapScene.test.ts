import {
  createPosition,
  createSquareRoute,
} from '../../../test/factories/routes';
import { GuidanceReplay } from '../../../test/simulation/GuidanceReplay';
import { simulateMovement } from '../../../test/simulation/routeSimulator';
import { buildMapScene, MAP_BOTTOM, MAP_TOP } from './mapScene';

const METERS_PER_UNIT = 2;

/** The scene on Square after moving from its start through `offsets`. */
function buildSceneAfter(...offsets: [number, number][]) {
  const replay = new GuidanceReplay(createSquareRoute());
  const line = [
    createPosition(0, 0),
    ...offsets.map(offset => createPosition(...offset)),
  ];
  replay.addFixes(simulateMovement(line, { speedMps: 5 }));
  return buildMapScene(replay.plan, replay.state, METERS_PER_UNIT);
}

/** Matches the face point that lies this far to the right of the athlete and ahead. */
function matchPoint(rightM: number, aheadM: number) {
  return {
    x: expect.closeTo(113.5 + rightM / METERS_PER_UNIT, 0) as number,
    y: expect.closeTo(134 - aheadM / METERS_PER_UNIT, 0) as number,
  };
}

it('draws the next checkpoint straight up while heading east toward it', () => {
  const scene = buildSceneAfter([400, 0]);

  expect(scene.pins).toMatchObject([{ ...matchPoint(0, 100), isNext: true }]);
});

it('draws a left turn to the left and omits the segments outside the face', () => {
  const scene = buildSceneAfter([400, 0]);

  expect(scene.remainingLines).toEqual([
    [matchPoint(0, 0), matchPoint(0, 100), matchPoint(-500, 100)],
  ]);
});

it('cuts the travelled line at the projected position', () => {
  const scene = buildSceneAfter([100, -20], [300, -20]);

  expect(scene.travelledLines).toEqual([
    [matchPoint(-20, -300), matchPoint(-20, 0)],
  ]);
});

it('keeps the path in view when it is 300 m behind the athlete', () => {
  const scene = buildSceneAfter([100, 0], [100, -300]);

  const [athletePoint, pathPoint] = scene.returnLine;
  expect(athletePoint.y).toBeGreaterThan(MAP_TOP);
  expect(pathPoint.y).toBeGreaterThan(athletePoint.y);
  expect(pathPoint.y).toBeLessThan(MAP_BOTTOM);
});
