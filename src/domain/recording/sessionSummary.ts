import { selectGuidanceResult } from '../guidance/guidanceResult';
import type { Session } from '../sessions/types';
import { summarizeHeartRate } from './heartRate';
import type { SessionSnapshot } from './sessionSnapshot';
import { getLastMovingTimeMs, getMovingTimeS } from './sessionTimer';

const MIN_SESSION_DURATION_S = 30;
const MIN_SESSION_DISTANCE_M = 20;

export function buildSession({ route, plan, state }: SessionSnapshot): Session {
  const { sessionId, utcOffsetMinutes, recording, guidance } = state;
  const { timer } = recording;
  return {
    id: sessionId,
    routeId: route.id,
    routeVersion: route.updatedAt,
    startAt: new Date(timer.startTimeMs).toISOString(),
    endAt: new Date(getLastMovingTimeMs(timer)).toISOString(),
    utcOffsetMinutes,
    movingDurationS: Math.round(getMovingTimeS(timer)),
    distanceM: recording.track.distanceM,
    ...summarizeHeartRate(recording.heartRateTotals),
    ...selectGuidanceResult(plan, guidance),
    status: recording.status,
    source: 'watch',
  };
}

export function isSessionTooShort({
  movingDurationS,
  distanceM,
}: Session): boolean {
  return (
    movingDurationS < MIN_SESSION_DURATION_S ||
    distanceM < MIN_SESSION_DISTANCE_M
  );
}
