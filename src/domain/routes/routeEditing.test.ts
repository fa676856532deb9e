import { createCheckpoint, createMarker } from '../../../test/factories/routes';
import {
  movePoint,
  removePoint,
  reorderPoint,
  reverseRoute,
  upsertPoint,
} from './routeEditing';

const first = createCheckpoint({ lng: 1 });
const second = createCheckpoint({ lng: 2, elevationM: 120 });
const third = createCheckpoint({ lng: 3 });
const marker = createMarker();
const route = { points: [first, second, third], loop: false };

describe('upsertPoint', () => {
  it('appends a new point by default', () => {
    const { points } = upsertPoint(route, marker);

    expect(points).toEqual([first, second, third, marker]);
  });

  it('inserts a new point at insertionIndex', () => {
    const { points } = upsertPoint(route, marker, 1);

    expect(points).toEqual([first, marker, second, third]);
  });

  it('replaces the point with the same id', () => {
    const labelledPoint = { ...second, label: 'Summit' };

    const { points } = upsertPoint(route, labelledPoint);

    expect(points).toEqual([first, labelledPoint, third]);
  });
});

describe('removePoint', () => {
  it('keeps the order of the other points', () => {
    expect(removePoint(route, second.id).points).toEqual([first, third]);
  });
});

describe('movePoint', () => {
  it('sets the position and clears the elevation', () => {
    const { points } = movePoint(route, second.id, { lat: 5, lng: 6 });

    expect(points[1]).toEqual({ ...second, lat: 5, lng: 6, elevationM: null });
  });

  it('keeps the identity of the other points', () => {
    const { points } = movePoint(route, second.id, { lat: 5, lng: 6 });

    expect(points[0]).toBe(first);
    expect(points[2]).toBe(third);
  });
});

describe('reorderPoint', () => {
  it('moves a point toward the end', () => {
    expect(reorderPoint(route, 0, 2).points).toEqual([second, third, first]);
  });

  it('moves a point toward the start', () => {
    expect(reorderPoint(route, 2, 1).points).toEqual([first, third, second]);
  });
});

describe('reverseRoute', () => {
  it('swaps the start and the finish of an open route', () => {
    expect(reverseRoute(route).points).toEqual([third, second, first]);
  });

  it('keeps the start of a loop', () => {
    const { points } = reverseRoute({ ...route, loop: true });

    expect(points).toEqual([first, third, second]);
  });

  it('keeps the start of a loop when a marker precedes it', () => {
    const loopRoute = { points: [marker, first, second, third], loop: true };

    const { points } = reverseRoute(loopRoute);

    expect(points).toEqual([marker, first, third, second]);
  });
});
