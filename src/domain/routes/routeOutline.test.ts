import { createCheckpoint } from '../../../test/factories/routes';
import { computeRouteOutline } from './routeOutline';

it('keeps true proportions at 60° N, where a longitude degree is half as long', () => {
  const points = [
    createCheckpoint({ lat: 60, lng: 0 }),
    createCheckpoint({ lat: 60, lng: 0.01 }),
    createCheckpoint({ lat: 60.01, lng: 0.01 }),
  ];

  expect(computeRouteOutline({ points, loop: false })).toEqual([
    { x: 25, y: 100 },
    { x: 75, y: 100 },
    { x: 75, y: 0 },
  ]);
});

it('centers a single path point', () => {
  expect(
    computeRouteOutline({ points: [createCheckpoint()], loop: false }),
  ).toEqual([{ x: 50, y: 50 }]);
});
