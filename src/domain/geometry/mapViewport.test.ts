import { createPosition } from '../../../test/factories/routes';
import {
  computeViewport,
  selectIsolatedPositions,
  selectSpacedPositions,
  thinPositions,
} from './mapViewport';

const CELL_SIZE = 20;
const NEARBY_POSITIONS = [createPosition(10, 0), createPosition(110, 0)];
/** At zoom 16, 20 m is 8 points and 200 m is 84. */
const PAIR_AND_OUTLIER = [0, 20, 220].map(eastM => createPosition(eastM, 0));

function createViewport(zoom: number, lng = 0) {
  return computeViewport({ lat: 0, lng, zoom }, { width: 390, height: 844 });
}

describe('thinPositions', () => {
  it('keeps positions 100 m apart at street level', () => {
    expect(
      thinPositions(NEARBY_POSITIONS, createViewport(16), CELL_SIZE),
    ).toEqual(NEARBY_POSITIONS);
  });

  it('keeps the first of the positions that overlap at a low zoom', () => {
    expect(
      thinPositions(NEARBY_POSITIONS, createViewport(10), CELL_SIZE),
    ).toEqual([NEARBY_POSITIONS[0]]);
  });

  it('drops a position far outside the screen', () => {
    expect(
      thinPositions([createPosition(5000, 0)], createViewport(16), CELL_SIZE),
    ).toEqual([]);
  });

  it('keeps a visible position on the other side of the antimeridian', () => {
    const positions = [{ lat: 0, lng: -179.999 }];

    expect(
      thinPositions(positions, createViewport(16, 179.999), CELL_SIZE),
    ).toEqual(positions);
  });
});

describe('selectIsolatedPositions', () => {
  it('drops both of two neighbors', () => {
    const positions = selectIsolatedPositions(
      PAIR_AND_OUTLIER,
      createViewport(16),
      { width: 20, height: 20 },
    );

    expect(positions).toEqual([PAIR_AND_OUTLIER[2]]);
  });
});

describe('selectSpacedPositions', () => {
  it('keeps the first of two neighbors', () => {
    const positions = selectSpacedPositions(
      PAIR_AND_OUTLIER,
      createViewport(16),
      20,
    );

    expect(positions).toEqual([PAIR_AND_OUTLIER[0], PAIR_AND_OUTLIER[2]]);
  });
});
