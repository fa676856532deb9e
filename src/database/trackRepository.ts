import {
  decodeTrack,
  encodeTrack,
  type TrackColumns,
} from '../domain/sessions/trackColumns';
import type { TrackPoint } from '../domain/sessions/types';
import type { SqlExecutor } from '../services/SqlConnection';
import { insertRow } from './rowStatements';

/** Each SQL call and row crosses the native bridge, so points are stored in blocks of about 40 KB. */
const MAX_BLOCK_POINT_COUNT = 2000;

export async function appendTrackPoints(
  executor: SqlExecutor,
  sessionId: string,
  points: readonly TrackPoint[],
): Promise<void> {
  for (let index = 0; index < points.length; index += MAX_BLOCK_POINT_COUNT) {
    const blockPoints = points.slice(index, index + MAX_BLOCK_POINT_COUNT);
    await appendTrackBlock(executor, sessionId, encodeTrack(blockPoints));
  }
}

export function appendTrackBlock(
  executor: SqlExecutor,
  sessionId: string,
  block: TrackColumns,
): Promise<void> {
  return insertRow(executor, 'trackBlocks', {
    sessionId,
    columnsJson: JSON.stringify(block),
  });
}

export async function readTrack(
  executor: SqlExecutor,
  sessionId: string,
): Promise<TrackPoint[]> {
  const blocks = await readTrackBlocks(executor, sessionId);
  return blocks.flatMap(block => decodeTrack(block, sessionId));
}

export async function readTrackBlocks(
  executor: SqlExecutor,
  sessionId: string,
): Promise<TrackColumns[]> {
  const rows = await executor.executeSql<{ columnsJson: string }>(
    'SELECT columnsJson FROM trackBlocks WHERE sessionId = ? ORDER BY id',
    [sessionId],
  );
  return rows.map(row => JSON.parse(row.columnsJson) as TrackColumns);
}
