import { computeDistanceM } from '../../src/domain/geometry/distance';
import type { LatLng } from '../../src/domain/geometry/types';
import { createGuidancePlan } from '../../src/domain/guidance/guidancePlan';
import {
  INITIAL_GUIDANCE_STATE,
  type GuidanceState,
} from '../../src/domain/guidance/guidanceState';
import {
  reduceGuidanceState,
  type GuidanceStep,
} from '../../src/domain/guidance/reduceGuidanceState';
import type { GuidancePlan } from '../../src/domain/guidance/types';
import type { RouteGeometry } from '../../src/domain/routes/types';

/** Feeds positions to the guidance reducer, one a second, with the totals that a recorder keeps. */
export class GuidanceReplay {
  readonly plan: GuidancePlan;
  state = INITIAL_GUIDANCE_STATE;
  movingTimeS = 0;
  private recordedDistanceM = 0;
  private lastPosition: LatLng | null = null;

  constructor(route: RouteGeometry) {
    this.plan = createGuidancePlan(route);
  }

  addFix({ lat, lng }: LatLng): GuidanceStep {
    if (this.lastPosition !== null) {
      this.movingTimeS += 1;
      this.recordedDistanceM += computeDistanceM(this.lastPosition, {
        lat,
        lng,
      });
    }
    this.lastPosition = { lat, lng };
    const { movingTimeS, recordedDistanceM } = this;
    const fix = { lat, lng, movingTimeS, recordedDistanceM };
    const step = reduceGuidanceState(this.plan, this.state, fix);
    this.state = step.state;
    return step;
  }

  addFixes(positions: readonly LatLng[]): GuidanceStep[] {
    return positions.map(position => this.addFix(position));
  }

  /** The next fix adds neither time nor distance. */
  pauseRecording() {
    this.lastPosition = null;
  }

  restoreFromJson() {
    this.state = JSON.parse(JSON.stringify(this.state)) as GuidanceState;
  }
}
