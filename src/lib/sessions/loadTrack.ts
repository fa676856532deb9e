import { readTrackBlocks } from '../../database/trackRepository';
import {
  decodeTrack,
  type TrackColumns,
} from '../../domain/sessions/trackColumns';
import type { TrackPoint } from '../../domain/sessions/types';
import type { Steps } from '../../domain/steps/steps';
import type { SqlExecutor } from '../../services/SqlConnection';
import { runStepsInSlices } from '../tasks/runStepsInSlices';

/** Like `readTrack`, but lets the UI run between blocks. */
export async function loadTrack(
  executor: SqlExecutor,
  sessionId: string,
): Promise<TrackPoint[]> {
  const blocks = await readTrackBlocks(executor, sessionId);
  return runStepsInSlices(decodeBlocks(blocks, sessionId));
}

function* decodeBlocks(
  blocks: TrackColumns[],
  sessionId: string,
): Steps<TrackPoint[]> {
  const parts: TrackPoint[][] = [];
  for (const block of blocks) {
    parts.push(decodeTrack(block, sessionId));
    yield;
  }
  return parts.flat();
}
