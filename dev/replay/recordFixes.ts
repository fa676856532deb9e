import type { GpxDocument, GpxPoint } from '../../src/domain/gpx/types';
import { selectProgressDistanceM } from '../../src/domain/guidance/guidanceSelectors';
import type { GuidanceEvent } from '../../src/domain/guidance/types';
import type { RecordingController } from '../../src/lib/recording/RecordingController';
import type { TestWatch } from '../../test/createTestWatch';
import { emitFix, emitHeartRate } from '../../test/simulation/watchMovement';

const FIX_ACCURACY_M = 5;
const UTC_OFFSET_SUFFIX = /(Z|[+-]\d\d:?\d\d)$/i;

interface TimedFix extends GpxPoint {
  epochMs: number;
}

export interface ReplayEvent {
  type: GuidanceEvent['type'];
  /** Since the first fix, including pauses. */
  elapsedTimeS: number;
  progressDistanceM: number;
}

/** The track points that have a time, grouped by `trkseg`. */
export function selectFixSegments(document: GpxDocument): TimedFix[][] {
  const segments = document.trackSegments
    .map(({ points }) =>
      points
        .map(point => ({ ...point, epochMs: parseEpochMs(point.time ?? '') }))
        .filter(fix => !Number.isNaN(fix.epochMs)),
    )
    .filter(fixes => fixes.length > 0);
  if (segments.length === 0) {
    throw new Error('the file has no trkpt with a timestamp');
  }
  return segments;
}

/** GPX times are UTC, while `Date.parse` reads a time without an offset as local. */
function parseEpochMs(time: string): number {
  return Date.parse(UTC_OFFSET_SUFFIX.test(time) ? time : `${time}Z`);
}

interface RecordingOptions {
  watch: TestWatch;
  recorder: RecordingController;
  routeId: string;
  segments: TimedFix[][];
}

/** Runs a session from Start to End, paused between `segments`, and returns its guidance events. */
export async function recordFixes({
  watch,
  recorder,
  routeId,
  segments,
}: RecordingOptions): Promise<ReplayEvent[]> {
  const startEpochMs = segments[0][0].epochMs;
  const events: ReplayEvent[] = [];
  recorder.onGuidanceEvent(({ type }) => {
    const guidance = recorder.getSnapshot()?.state.guidance;
    events.push({
      type,
      elapsedTimeS: (watch.clock.getEpochMs() - startEpochMs) / 1000,
      progressDistanceM: guidance ? selectProgressDistanceM(guidance) : 0,
    });
  });

  watch.clock.setEpochMs(startEpochMs);
  await recorder.startSession(routeId);
  for (const [segmentIndex, fixes] of segments.entries()) {
    if (segmentIndex > 0) {
      await recorder.pauseSession();
      advanceClockTo(watch, fixes[0].epochMs);
      await recorder.resumeSession();
    }
    fixes.forEach(fix => replayFix(watch, fix));
  }
  await recorder.endSession();
  return events;
}

function advanceClockTo({ clock }: TestWatch, epochMs: number): void {
  clock.advanceTime(Math.max(0, epochMs - clock.getEpochMs()));
}

function replayFix(watch: TestWatch, fix: TimedFix): void {
  const { elevationM, hr, epochMs } = fix;
  advanceClockTo(watch, epochMs);
  // A fix that is out of order keeps its own time, so the recorder's rules apply to it.
  const ageS = (watch.clock.getEpochMs() - epochMs) / 1000;
  if (hr !== null) {
    emitHeartRate(watch, hr, ageS);
  }
  emitFix(watch, fix, { accuracyM: FIX_ACCURACY_M, ageS, elevationM });
}
