import type { SessionStatus } from '../sessions/types';
import {
  addToHeartRateTotals,
  createHeartRateReading,
  INITIAL_HEART_RATE_TOTALS,
  type HeartRateReading,
  type HeartRateTotals,
} from './heartRate';
import type { LocationFix } from './locationFix';
import {
  advanceTimer,
  createTimer,
  isInOpenSpan,
  resumeTimer,
  stopTimer,
  wasMovingAt,
  type SessionTimer,
} from './sessionTimer';
import {
  appendFix,
  closeSegment,
  INITIAL_TRACK_STATE,
  type TrackState,
} from './trackState';

export type RecordingStatus = Exclude<SessionStatus, 'transferred'>;

/** Plain JSON of a bounded size. The track's points are outputs, not state. */
export interface RecordingState {
  status: RecordingStatus;
  timer: SessionTimer;
  track: TrackState;
  heartRateTotals: HeartRateTotals;
  /** Also follows the sensor while paused, for display. */
  lastReading: HeartRateReading | null;
}

/** `tick` only advances the time. */
export type RecordingCommand = 'tick' | 'pause' | 'resume' | 'end';

export type RecordingInput =
  | ({ type: 'fix' } & LocationFix)
  | { type: 'heartRate'; timeMs: number; bpm: number | null }
  | { type: RecordingCommand; timeMs: number };

export interface RecordingStep {
  state: RecordingState;
  acceptedFixes: LocationFix[];
  acceptedReading: HeartRateReading | null;
}

export function createRecordingState(startTimeMs: number): RecordingState {
  return {
    status: 'recording',
    timer: createTimer(startTimeMs),
    track: INITIAL_TRACK_STATE,
    heartRateTotals: INITIAL_HEART_RATE_TOTALS,
    lastReading: null,
  };
}

export function reduceRecordingState(
  previousState: RecordingState,
  input: RecordingInput,
): RecordingStep {
  const state = {
    ...previousState,
    timer: advanceTimer(previousState.timer, input.timeMs),
  };
  switch (input.type) {
    case 'fix':
      return recordFix(state, input);
    case 'heartRate':
      return recordReading(
        state,
        createHeartRateReading(input.bpm, input.timeMs),
      );
    default:
      return createEmptyStep(applyCommand(state, input.type));
  }
}

function applyCommand(
  state: RecordingState,
  command: RecordingCommand,
): RecordingState {
  if (command === 'end') {
    return stopRecording(state, 'completed');
  }
  if (command === 'pause' && state.status === 'recording') {
    return stopRecording(state, 'paused');
  }
  if (command === 'resume' && state.status === 'paused') {
    return { ...state, status: 'recording', timer: resumeTimer(state.timer) };
  }
  return state;
}

function stopRecording(
  state: RecordingState,
  status: RecordingStatus,
): RecordingState {
  return {
    ...state,
    status,
    timer: stopTimer(state.timer),
    track: closeSegment(state.track),
  };
}

function recordFix(state: RecordingState, fix: LocationFix): RecordingStep {
  if (!isInOpenSpan(state.timer, fix.timeMs)) {
    return createEmptyStep(state);
  }
  const { track, acceptedFixes } = appendFix(state.track, fix);
  return { state: { ...state, track }, acceptedFixes, acceptedReading: null };
}

/** A reading counts by its measurement time, so it can arrive after Pause or End. */
function recordReading(
  state: RecordingState,
  reading: HeartRateReading | null,
): RecordingStep {
  const lastTimeMs = state.lastReading?.timeMs ?? -Infinity;
  if (reading === null || reading.timeMs <= lastTimeMs) {
    return createEmptyStep(state);
  }
  if (!wasMovingAt(state.timer, reading.timeMs)) {
    return createEmptyStep({ ...state, lastReading: reading });
  }
  return {
    state: {
      ...state,
      lastReading: reading,
      heartRateTotals: addToHeartRateTotals(state.heartRateTotals, reading.bpm),
    },
    acceptedFixes: [],
    acceptedReading: reading,
  };
}

function createEmptyStep(state: RecordingState): RecordingStep {
  return { state, acceptedFixes: [], acceptedReading: null };
}
