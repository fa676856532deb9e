import {
  createPosition,
  createSquareRoute,
} from '../../../test/factories/routes';
import { GuidanceReplay } from '../../../test/simulation/GuidanceReplay';
import { simulateMovement } from '../../../test/simulation/routeSimulator';
import {
  selectCourseDeg,
  selectPathParts,
  selectReturnPosition,
} from './guidanceSelectors';

type Offset = [eastM: number, northM: number];

/** Moves from the start of the square route through `offsets`. */
function moveOnSquare(...offsets: Offset[]) {
  const replay = new GuidanceReplay(createSquareRoute());
  const line = offsets.map(offset => createPosition(...offset));
  replay.addFixes(
    simulateMovement([createPosition(0, 0), ...line], { speedMps: 3 }),
  );
  return replay;
}

function matchPosition(offset: Offset) {
  const { lat, lng } = createPosition(...offset);
  return {
    lat: expect.closeTo(lat, 6) as number,
    lng: expect.closeTo(lng, 6) as number,
  };
}

describe('selectCourseDeg', () => {
  it('is null before 8 m of movement', () => {
    const { state } = moveOnSquare([6, 0]);

    expect(selectCourseDeg(state)).toBeNull();
  });

  it('is the bearing of the last 8 m', () => {
    const { state } = moveOnSquare([300, 0], [300, 9]);

    expect(selectCourseDeg(state)).toBeCloseTo(0);
  });

  it('is kept while the position jitters', () => {
    const { state } = moveOnSquare([300, 0], [297, 0], [300, 0], [297, 0]);

    expect(selectCourseDeg(state)).toBeCloseTo(90);
  });
});

describe('selectPathParts', () => {
  it('cuts the path at the projected position', () => {
    const { plan, state } = moveOnSquare([500, 0], [510, 200]);

    expect(selectPathParts(plan, state)).toMatchObject({
      travelled: [
        matchPosition([0, 0]),
        matchPosition([500, 0]),
        matchPosition([500, 200]),
      ],
      remaining: [
        matchPosition([500, 200]),
        matchPosition([500, 500]),
        matchPosition([0, 500]),
        matchPosition([0, 0]),
      ],
    });
  });
});

describe('selectReturnPosition', () => {
  it('is null on the path', () => {
    const { plan, state } = moveOnSquare([300, 0]);

    expect(selectReturnPosition(plan, state)).toBeNull();
  });

  it('is the nearest position on the whole path while off route', () => {
    const { plan, state } = moveOnSquare([300, 0], [400, 250]);

    expect(selectReturnPosition(plan, state)).toEqual(
      matchPosition([500, 250]),
    );
  });
});
