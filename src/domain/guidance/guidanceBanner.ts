import type { PointRole } from '../routes/pointRoles';
import type { DraftPoint } from '../routes/types';
import type { Attempt } from './attempt';
import { selectGuidanceResult } from './guidanceResult';
import {
  computeTargetDirection,
  selectReturnPosition,
} from './guidanceSelectors';
import { isFinished, type GuidanceState } from './guidanceState';
import type { Movement } from './movement';
import { findLocationIndex } from './pathLocations';
import { isMovingBackward, type ProgressTracking } from './progressTracking';
import { findDueMarkers } from './prompts';
import { FIX_TIMEOUT_S } from './thresholds';
import type { GuidancePlan, TargetDirection, Turn } from './types';

const CHECKPOINT_NOTICE_DURATION_S = 8;

export type PointNotice =
  | {
      type: 'checkpoint';
      point: DraftPoint;
      role: PointRole;
      checkpointCount: number;
      /** Null at the start. */
      splitDurationS: number | null;
    }
  | { type: 'marker'; points: DraftPoint[]; distanceM: number };

export type GuidanceBanner =
  | { type: 'finish'; routeDurationS: number | null }
  | { type: 'weakGps' }
  | { type: 'toStart' | 'offRoute' | 'wrongWay'; direction: TargetDirection }
  | {
      type: 'turn';
      /** The turns of the current group that are still ahead, in order. */
      turns: Turn[];
      distanceM: number;
      /** A checkpoint or marker that is current at the same time. */
      notice: PointNotice | null;
    }
  | PointNotice;

function selectCheckpointNotice(
  { path, checkpointCount }: GuidancePlan,
  { lastCheckpoint, timing }: Attempt,
  movingTimeS: number,
): PointNotice | null {
  if (
    lastCheckpoint === null ||
    movingTimeS - lastCheckpoint.movingTimeS >= CHECKPOINT_NOTICE_DURATION_S
  ) {
    return null;
  }
  const { point, role } = path[lastCheckpoint.pointIndex];
  const splitDurationS = timing.checkpointSplits.at(-1)?.durationS ?? null;
  return { type: 'checkpoint', point, role, checkpointCount, splitDurationS };
}

function selectMarkerNotice(
  plan: GuidancePlan,
  progressDistanceM: number,
): PointNotice | null {
  const range = findDueMarkers(plan, 0, progressDistanceM);
  if (range === null) {
    return null;
  }
  const passes = plan.markerPasses.slice(range.startIndex, range.endIndex);
  return {
    type: 'marker',
    points: passes.map(({ point }) => point),
    distanceM: Math.max(0, passes[0].pathDistanceM - progressDistanceM),
  };
}

function selectPromptBanner(
  plan: GuidancePlan,
  attempt: Attempt,
  tracking: ProgressTracking,
  movingTimeS: number,
): GuidanceBanner | null {
  const checkpointNotice = selectCheckpointNotice(plan, attempt, movingTimeS);
  if (tracking.status !== 'matched' || isMovingBackward(tracking)) {
    return checkpointNotice;
  }
  const { progressDistanceM } = tracking;
  const notice =
    checkpointNotice ?? selectMarkerNotice(plan, progressDistanceM);
  const announcedTurns = plan.turns.slice(
    findLocationIndex(plan.turns, progressDistanceM),
    attempt.nextTurnIndex,
  );
  if (announcedTurns.length === 0) {
    return notice;
  }
  const { groupIndex, pathDistanceM } = announcedTurns[0];
  return {
    type: 'turn',
    turns: announcedTurns.filter(turn => turn.groupIndex === groupIndex),
    distanceM: pathDistanceM - progressDistanceM,
    notice,
  };
}

function selectWarningBanner(
  plan: GuidancePlan,
  state: GuidanceState,
  movement: Movement,
): GuidanceBanner | null {
  const returnPosition = selectReturnPosition(plan, state);
  if (returnPosition !== null) {
    return {
      type: state.attempt === null ? 'toStart' : 'offRoute',
      direction: computeTargetDirection(movement, returnPosition),
    };
  }
  if (!state.tracking.isWrongWay) {
    return null;
  }
  const { path } = plan;
  const aheadIndex = findLocationIndex(path, state.tracking.progressDistanceM);
  return {
    type: 'wrongWay',
    direction: computeTargetDirection(movement, path[aheadIndex].point),
  };
}

/** The most urgent banner at the session's current `movingTimeS`, or null to show the next point. */
export function selectBanner(
  plan: GuidancePlan,
  state: GuidanceState,
  movingTimeS: number,
): GuidanceBanner | null {
  const { movement, attempt, tracking } = state;
  if (isFinished(state)) {
    const { routeDurationS } = selectGuidanceResult(plan, state);
    return { type: 'finish', routeDurationS };
  }
  if (movingTimeS - (movement?.fix.movingTimeS ?? 0) >= FIX_TIMEOUT_S) {
    return { type: 'weakGps' };
  }
  if (movement === null || plan.lengthM === 0) {
    return null;
  }
  return (
    selectWarningBanner(plan, state, movement) ??
    (attempt && selectPromptBanner(plan, attempt, tracking, movingTimeS))
  );
}
