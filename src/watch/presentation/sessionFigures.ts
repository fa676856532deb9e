import type { TFunction } from 'i18next';
import { selectTimeBehindBestS } from '../../domain/guidance/bestTime';
import { selectRemainingDistanceM } from '../../domain/guidance/guidanceSelectors';
import { getCurrentBpm } from '../../domain/recording/heartRate';
import type { SessionSnapshot } from '../../domain/recording/sessionSnapshot';
import { getMovingTimeS } from '../../domain/recording/sessionTimer';
import { formatDuration } from '../../domain/units/duration';
import type { Quantity, QuantityFormatter } from '../../i18n/quantityFormatter';

export interface SessionFigures {
  elapsedTime: string;
  distance: Quantity;
  pace: Quantity;
  heartRate: Quantity;
  remainingDistance: Quantity;
}

export interface BestTimeGap {
  text: string;
  isBehind: boolean;
}

export function selectSessionFigures(
  formatter: QuantityFormatter,
  { plan, state }: SessionSnapshot,
): SessionFigures {
  const { timer, track, lastReading } = state.recording;
  const durationS = getMovingTimeS(timer);
  return {
    elapsedTime: formatDuration(Math.floor(durationS)),
    distance: formatter.formatDistance(track.distanceM),
    pace: formatter.formatPace({ distanceM: track.distanceM, durationS }),
    heartRate: formatter.formatHeartRate(
      getCurrentBpm(lastReading, timer.currentTimeMs),
    ),
    remainingDistance: formatter.formatDistance(
      selectRemainingDistanceM(plan, state.guidance),
    ),
  };
}

/** Null when there is no best time to race. */
export function selectBestTimeGap(
  t: TFunction,
  { plan, state, bestProgressProfile }: SessionSnapshot,
): BestTimeGap | null {
  const behindS = selectTimeBehindBestS(
    plan,
    state.guidance,
    bestProgressProfile,
  );
  if (behindS === null) {
    return null;
  }
  if (behindS === 0) {
    return { text: t('watch.navigate.levelWithBest'), isBehind: false };
  }
  const duration = formatDuration(Math.abs(behindS));
  return behindS > 0
    ? { text: t('watch.navigate.behindBest', { duration }), isBehind: true }
    : { text: t('watch.navigate.aheadOfBest', { duration }), isBehind: false };
}

/** A fault that endangers the recording but not the guidance. */
export function selectSessionWarning(
  t: TFunction,
  { hasWriteFailed, hasWorkoutFailed }: SessionSnapshot,
): string | null {
  if (hasWriteFailed) {
    return t('common.storageFull');
  }
  return hasWorkoutFailed ? t('watch.navigate.keepScreenOn') : null;
}
