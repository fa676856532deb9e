import type { Attempt } from '../guidance/attempt';
import type { RouteTiming } from '../guidance/routeTiming';
import type { SessionState } from './reduceSessionState';

type TimingHistory = Pick<RouteTiming, 'checkpointSplits' | 'progressProfile'>;

/** The arrays of a `SessionState` that grow along the route. Most fixes leave them unchanged. */
export interface TimingHistories {
  attempt: TimingHistory;
  abandonedAttempt: TimingHistory;
}

const EMPTY_HISTORY: TimingHistory = {
  checkpointSplits: [],
  progressProfile: [],
};

export const EMPTY_TIMING_HISTORIES: TimingHistories = {
  attempt: EMPTY_HISTORY,
  abandonedAttempt: EMPTY_HISTORY,
};

export function selectTimingHistories({
  guidance,
}: SessionState): TimingHistories {
  return {
    attempt: selectHistory(guidance.attempt),
    abandonedAttempt: selectHistory(guidance.abandonedAttempt),
  };
}

export function replaceTimingHistories(
  state: SessionState,
  histories: TimingHistories,
): SessionState {
  const { attempt, abandonedAttempt } = state.guidance;
  return {
    ...state,
    guidance: {
      ...state.guidance,
      attempt: attempt && replaceHistory(attempt, histories.attempt),
      abandonedAttempt:
        abandonedAttempt &&
        replaceHistory(abandonedAttempt, histories.abandonedAttempt),
    },
  };
}

export function haveSameTimingHistories(
  { guidance: first }: SessionState,
  { guidance: second }: SessionState,
): boolean {
  return (
    haveSameHistory(first.attempt, second.attempt) &&
    haveSameHistory(first.abandonedAttempt, second.abandonedAttempt)
  );
}

function selectHistory(attempt: Attempt | null): TimingHistory {
  const { checkpointSplits, progressProfile } =
    attempt?.timing ?? EMPTY_HISTORY;
  return { checkpointSplits, progressProfile };
}

function replaceHistory(attempt: Attempt, history: TimingHistory): Attempt {
  return { ...attempt, timing: { ...attempt.timing, ...history } };
}

/** Compares references, because guidance never mutates an array. */
function haveSameHistory(
  first: Attempt | null,
  second: Attempt | null,
): boolean {
  return (
    first?.timing.checkpointSplits === second?.timing.checkpointSplits &&
    first?.timing.progressProfile === second?.timing.progressProfile
  );
}
