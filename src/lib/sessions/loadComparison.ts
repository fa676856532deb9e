import { readTrackBlocks } from '../../database/trackRepository';
import type { LatLng } from '../../domain/geometry/types';
import {
  buildComparison,
  type Comparison,
} from '../../domain/sessions/comparison';
import { decodeTrackPositions } from '../../domain/sessions/trackColumns';
import { buildTrackLines } from '../../domain/sessions/trackLines';
import { splitTrackSegments } from '../../domain/sessions/trackSegments';
import type { SqlExecutor } from '../../services/SqlConnection';
import { runStepsInSlices } from '../tasks/runStepsInSlices';
import { yieldToEventLoop } from '../tasks/yieldToEventLoop';
import { findSessionWithRoute } from './findSessionWithRoute';

/** Reads no tracks. Null when the existing ones of `sessionIds` cannot be compared. */
export async function loadComparison(
  executor: SqlExecutor,
  sessionIds: readonly string[],
): Promise<Comparison | null> {
  const sessions = await Promise.all(
    sessionIds.map(sessionId => findSessionWithRoute(executor, sessionId)),
  );
  return buildComparison(sessions.filter(session => session !== null));
}

/** The map lines of each session. Only one full track is in memory at a time. */
export async function loadComparedTracks(
  executor: SqlExecutor,
  sessionIds: readonly string[],
): Promise<LatLng[][][]> {
  const tracks: LatLng[][][] = [];
  for (const sessionId of sessionIds) {
    const blocks = await readTrackBlocks(executor, sessionId);
    const segments = splitTrackSegments(blocks.flatMap(decodeTrackPositions));
    await yieldToEventLoop();
    tracks.push(await runStepsInSlices(buildTrackLines(segments)));
    await yieldToEventLoop();
  }
  return tracks;
}
