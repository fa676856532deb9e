import {
  isNewBest,
  selectTimeBehindBestS,
} from '../../../src/domain/guidance/bestTime';
import {
  selectBanner,
  type GuidanceBanner,
} from '../../../src/domain/guidance/guidanceBanner';
import { selectGuidanceResult } from '../../../src/domain/guidance/guidanceResult';
import {
  selectNextPoint,
  selectProgressDistanceM,
  selectRemainingDistanceM,
  selectUpcomingPoints,
} from '../../../src/domain/guidance/guidanceSelectors';
import { selectHapticPattern } from '../../../src/domain/guidance/hapticPattern';
import type { GuidanceStep } from '../../../src/domain/guidance/reduceGuidanceState';
import type { GuidanceEvent, Turn } from '../../../src/domain/guidance/types';
import type { ProgressProfile } from '../../../src/domain/sessions/types';
import type { GuidanceReplay } from '../../simulation/GuidanceReplay';

function describeTurn({ strength, side }: Turn) {
  return strength === 'normal' ? side : `${strength} ${side}`;
}

function describeEvent(event: GuidanceEvent) {
  switch (event.type) {
    case 'turn':
      return `turn ${event.turns.map(describeTurn).join(', ')}`;
    case 'checkpoint':
    case 'marker':
      return `${event.type} ${event.point.id}`;
    default:
      return event.type;
  }
}

function describeBanner(banner: GuidanceBanner | null): object | null {
  switch (banner?.type) {
    case 'turn':
      return {
        ...banner,
        turns: banner.turns.map(describeTurn),
        notice: describeBanner(banner.notice),
      };
    case 'checkpoint':
      return { ...banner.role, ...banner, pointId: banner.point.id };
    case 'marker':
      return { ...banner, pointIds: banner.points.map(({ id }) => id) };
    default:
      return banner;
  }
}

/** Every value that a vector's `expected` can name. `steps` are those of one vector step. */
export function describeGuidance(
  { plan, state, movingTimeS }: GuidanceReplay,
  steps: GuidanceStep[],
  bestProfile: ProgressProfile | null,
) {
  const result = selectGuidanceResult(plan, state);
  const nextPoint = selectNextPoint(plan, state);
  return {
    ...result,
    events: steps.flatMap(({ events }) => events.map(describeEvent)),
    haptics: steps.flatMap(({ events }) => selectHapticPattern(events) ?? []),
    banner: describeBanner(selectBanner(plan, state, movingTimeS)),
    progressDistanceM: selectProgressDistanceM(state),
    remainingDistanceM: selectRemainingDistanceM(plan, state),
    nextPointId: nextPoint?.point.id ?? null,
    nextPointDirection: nextPoint?.direction ?? null,
    upcomingPoints: selectUpcomingPoints(plan, state).map(
      ({ point, distanceM }) => ({ pointId: point.id, distanceM }),
    ),
    timeBehindBestS: selectTimeBehindBestS(plan, state, bestProfile),
    isNewBest: isNewBest(result.routeDurationS, bestProfile),
  };
}
