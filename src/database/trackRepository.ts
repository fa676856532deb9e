import {
  decodeTrack,
  encodeTrack,
  type TrackColumns,
} from '../domain/sessions/trackColumns';
import type { TrackPoint } from '../domain/sessions/types';
import type { SqlExecutor } from '../services/SqlConnection';

/** Each SQL call and row crosses the native bridge, so points are stored in blocks of about 40 KB. */
const MAX_BLOCK_POINT_COUNT = 2000;

export async function appendTrackPoints(
  executor: SqlExecutor,
  sessionId: string,
  points: readonly TrackPoint[],
): Promise<void> {
  for (
    let startIndex = 0;
    startIndex < points.length;
    startIndex += MAX_BLOCK_POINT_COUNT
  ) {
    const columns = encodeTrack(
      points.slice(startIndex, startIndex + MAX_BLOCK_POINT_COUNT),
    );
    await executor.executeSql(
      'INSERT INTO trackBlocks (sessionId, columnsJson) VALUES (?, ?)',
      [sessionId, JSON.stringify(columns)],
    );
  }
}

export async function readTrack(
  executor: SqlExecutor,
  sessionId: string,
): Promise<TrackPoint[]> {
  const rows = await executor.executeSql<{ columnsJson: string }>(
    'SELECT columnsJson FROM trackBlocks WHERE sessionId = ? ORDER BY id',
    [sessionId],
  );
  return rows.flatMap(row =>
    decodeTrack(JSON.parse(row.columnsJson) as TrackColumns, sessionId),
  );
}
