import {
  createCheckpoint,
  createMarker,
  createWaypoint,
} from '../../../test/factories/routes';
import { assignPointRoles } from './pointRoles';

it('numbers only the checkpoints between the start and the finish', () => {
  const points = [
    createMarker(),
    createCheckpoint(),
    createWaypoint(),
    createCheckpoint(),
    createCheckpoint(),
  ];

  expect(assignPointRoles({ points, loop: false })).toEqual([
    { type: 'marker' },
    { type: 'start' },
    { type: 'waypoint' },
    { type: 'checkpoint', checkpointNumber: 1 },
    { type: 'finish' },
  ]);
});

it('numbers the last checkpoint of a loop', () => {
  const roles = assignPointRoles({
    points: [createCheckpoint(), createCheckpoint()],
    loop: true,
  });

  expect(roles[1]).toEqual({ type: 'checkpoint', checkpointNumber: 1 });
});
