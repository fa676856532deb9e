import { readTrackBlocks } from '../../database/trackRepository';
import type { LatLng } from '../../domain/geometry/types';
import { decodeTrackPositions } from '../../domain/sessions/trackColumns';
import { buildTrackLines } from '../../domain/sessions/trackLines';
import { splitTrackSegments } from '../../domain/sessions/trackSegments';
import type { SqlExecutor } from '../../services/SqlConnection';
import { runStepsInSlices } from '../tasks/runStepsInSlices';
import { yieldToEventLoop } from '../tasks/yieldToEventLoop';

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
