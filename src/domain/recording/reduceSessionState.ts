import {
  INITIAL_GUIDANCE_STATE,
  type GuidanceState,
} from '../guidance/guidanceState';
import { reduceGuidanceState } from '../guidance/reduceGuidanceState';
import type { GuidanceEvent, GuidancePlan } from '../guidance/types';
import type { TrackPoint } from '../sessions/types';
import type { HeartRateReading } from './heartRate';
import type { LocationFix } from './locationFix';
import {
  createRecordingState,
  reduceRecordingState,
  type RecordingInput,
  type RecordingState,
} from './reduceRecordingState';
import { getMovingTimeS } from './sessionTimer';

/** Everything that a relaunch needs to continue a session, apart from its route. */
export interface SessionState {
  sessionId: string;
  utcOffsetMinutes: number;
  recording: RecordingState;
  guidance: GuidanceState;
}

export interface SessionStep {
  state: SessionState;
  /** Their `hr` is null until `joinHeartRates` sets it. */
  trackPoints: TrackPoint[];
  acceptedReading: HeartRateReading | null;
  events: GuidanceEvent[];
}

export function createSessionState(
  sessionId: string,
  startTimeMs: number,
  utcOffsetMinutes: number,
): SessionState {
  return {
    sessionId,
    utcOffsetMinutes,
    recording: createRecordingState(startTimeMs),
    guidance: INITIAL_GUIDANCE_STATE,
  };
}

/** Records `input`, and guides by the fixes that the recording accepts. */
export function reduceSessionState(
  plan: GuidancePlan,
  state: SessionState,
  input: RecordingInput,
): SessionStep {
  const {
    state: recording,
    acceptedFixes,
    acceptedReading,
  } = reduceRecordingState(state.recording, input);

  let { guidance } = state;
  const events: GuidanceEvent[] = [];
  for (const { lat, lng, timeMs } of acceptedFixes) {
    const guidanceStep = reduceGuidanceState(plan, guidance, {
      lat,
      lng,
      movingTimeS: getMovingTimeS(recording.timer, timeMs),
      recordedDistanceM: recording.track.distanceM,
    });
    guidance = guidanceStep.state;
    events.push(...guidanceStep.events);
  }

  return {
    state: { ...state, recording, guidance },
    trackPoints: acceptedFixes.map(fix =>
      createTrackPoint(fix, state.sessionId, recording.track.segmentCount - 1),
    ),
    acceptedReading,
    events,
  };
}

/** Pauses a stored session at its last stored time, so that the downtime counts as paused. */
export function recoverSessionState(storedState: SessionState): SessionState {
  const { state: recording } = reduceRecordingState(storedState.recording, {
    type: 'pause',
    timeMs: storedState.recording.timer.currentTimeMs,
  });
  return { ...storedState, recording };
}

function createTrackPoint(
  { lat, lng, elevationM, accuracyM, timeMs }: LocationFix,
  sessionId: string,
  segmentIndex: number,
): TrackPoint {
  return {
    sessionId,
    t: new Date(timeMs).toISOString(),
    lat,
    lng,
    elevationM,
    accuracyM,
    hr: null,
    segmentIndex,
  };
}
