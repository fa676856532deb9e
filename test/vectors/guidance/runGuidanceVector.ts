import { applyPlanarOffset } from '../../../src/domain/geometry/positions';
import type { LatLng } from '../../../src/domain/geometry/types';
import type { RoutePointKind } from '../../../src/domain/routes/types';
import { createCheckpoint } from '../../factories/routes';
import { GuidanceReplay } from '../../simulation/GuidanceReplay';
import { simulateMovement } from '../../simulation/routeSimulator';
import { describeGuidance } from './describeGuidance';

/** Meters east and north of the vector's origin. */
type Offset = [number, number];

interface VectorStep {
  moveTo?: Offset[];
  speedMps?: number;
  jumpTo?: Offset;
  resumeAt?: Offset;
  waitS?: number;
  noFixS?: number;
  restart?: boolean;
  expected?: object;
}

/** docs/guidance.md describes each field. */
export interface GuidanceVector {
  name: string;
  origins?: LatLng[];
  route: {
    loop?: boolean;
    points: { id?: string; at: Offset; kind?: RoutePointKind }[];
  };
  bestProgressProfile?: number[];
  steps: VectorStep[];
}

const DEFAULT_SPEED_MPS = 5;

/** Returns the values after each of the vector's steps. */
export function runGuidanceVector(vector: GuidanceVector, origin: LatLng) {
  const getPosition = ([eastM, northM]: Offset) =>
    applyPlanarOffset(origin, { eastM, northM });
  const replay = new GuidanceReplay({
    loop: vector.route.loop ?? false,
    points: vector.route.points.map(({ id = '', at, kind = 'checkpoint' }) =>
      createCheckpoint({ id, kind, ...getPosition(at) }),
    ),
  });

  function listPositions(step: VectorStep): LatLng[] {
    const { moveTo, speedMps = DEFAULT_SPEED_MPS, waitS = 0 } = step;
    const position = replay.state.movement?.fix ?? origin;
    if (moveTo !== undefined) {
      const line = [position, ...moveTo.map(getPosition)];
      return simulateMovement(line, { speedMps }).slice(1);
    }
    const target = step.jumpTo ?? step.resumeAt;
    return target === undefined
      ? Array.from({ length: waitS }, () => position)
      : [getPosition(target)];
  }

  return vector.steps.map(step => {
    if (step.resumeAt !== undefined) {
      replay.pauseRecording();
    }
    if (step.restart) {
      replay.restoreFromJson();
    }
    replay.movingTimeS += step.noFixS ?? 0;
    const steps = replay.addFixes(listPositions(step));
    return describeGuidance(replay, steps, vector.bestProgressProfile ?? null);
  });
}
