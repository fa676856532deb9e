import { computeDistanceM } from '../geometry/distance';
import type { LatLng } from '../geometry/types';
import type { Attempt, AttemptUpdate } from './attempt';
import { findLocationIndex } from './pathLocations';
import { PROMPT_DISTANCE_M } from './thresholds';
import type { GuidanceEvent, GuidancePlan, Turn } from './types';

/** A marker stays current this far past it, so that one beside the start is shown too. */
const MARKER_OVERRUN_M = 15;

/** The indexes from `startIndex` up to, but not including, `endIndex`. */
interface IndexRange {
  startIndex: number;
  endIndex: number;
}

function findGroupEndIndex(turns: readonly Turn[], turnIndex: number): number {
  let endIndex = turnIndex + 1;
  while (
    endIndex < turns.length &&
    turns[endIndex].groupIndex === turns[turnIndex].groupIndex
  ) {
    endIndex += 1;
  }
  return endIndex;
}

/** Returns the turns of the next group, from `nextTurnIndex` on, once its prompt is due. */
function findDueTurns(
  { turns }: GuidancePlan,
  nextTurnIndex: number,
  progressDistanceM: number,
  position: LatLng,
): IndexRange | null {
  const startIndex = findLocationIndex(turns, progressDistanceM, nextTurnIndex);
  const isDue =
    startIndex < turns.length &&
    turns[startIndex].pathDistanceM - progressDistanceM <= PROMPT_DISTANCE_M &&
    computeDistanceM(position, turns[startIndex].position) <= PROMPT_DISTANCE_M;
  return isDue
    ? { startIndex, endIndex: findGroupEndIndex(turns, startIndex) }
    : null;
}

/** Returns the markers, from `nextMarkerIndex` on, that the athlete is about to pass. */
export function findDueMarkers(
  { markerPasses }: GuidancePlan,
  nextMarkerIndex: number,
  progressDistanceM: number,
): IndexRange | null {
  const startIndex = findLocationIndex(
    markerPasses,
    progressDistanceM - MARKER_OVERRUN_M,
    nextMarkerIndex,
  );
  const endIndex = findLocationIndex(
    markerPasses,
    progressDistanceM + PROMPT_DISTANCE_M,
  );
  return startIndex < endIndex ? { startIndex, endIndex } : null;
}

export function announcePrompts(
  plan: GuidancePlan,
  previous: Attempt,
  progressDistanceM: number,
  position: LatLng,
): AttemptUpdate {
  const { nextTurnIndex, nextMarkerIndex } = previous;
  const events: GuidanceEvent[] = [];
  let attempt = previous;

  const dueTurns = findDueTurns(
    plan,
    nextTurnIndex,
    progressDistanceM,
    position,
  );
  if (dueTurns !== null) {
    const { startIndex, endIndex } = dueTurns;
    events.push({
      type: 'turn',
      turns: plan.turns.slice(startIndex, endIndex),
    });
    attempt = { ...attempt, nextTurnIndex: endIndex };
  }

  const dueMarkers = findDueMarkers(plan, nextMarkerIndex, progressDistanceM);
  if (dueMarkers !== null) {
    const { startIndex, endIndex } = dueMarkers;
    for (const { point } of plan.markerPasses.slice(startIndex, endIndex)) {
      events.push({ type: 'marker', point });
    }
    attempt = { ...attempt, nextMarkerIndex: endIndex };
  }
  return { attempt, events };
}
