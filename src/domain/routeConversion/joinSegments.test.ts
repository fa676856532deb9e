import { createLinePoints } from '../../../test/factories/gpx';
import { joinSegments } from './joinSegments';

function joinAndMeasure(...segmentEastingsM: number[][]) {
  const segments = segmentEastingsM.map(eastingsM => ({
    name: null,
    points: eastingsM.flatMap(eastM => createLinePoints([eastM, 0])),
  }));
  return joinSegments(segments).map(line => Math.round(line.lengthM));
}

it('joins segments across a gap of 199 m', () => {
  expect(joinAndMeasure([0, 1000], [1199, 2000])).toEqual([2000]);
});

it('keeps segments apart across a gap of 201 m', () => {
  expect(joinAndMeasure([0, 1000], [1201, 2000])).toEqual([1000, 799]);
});

it('puts the longest line first', () => {
  expect(joinAndMeasure([0, 100], [1000, 3000], [5000, 5500])).toEqual([
    2000, 500, 100,
  ]);
});

it('omits a separate segment with one point', () => {
  expect(joinAndMeasure([-5000], [0, 1000])).toEqual([1000]);
});
