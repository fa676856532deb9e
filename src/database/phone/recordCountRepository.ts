import type { RecordCounts } from '../../domain/backup/backupFormat';
import type { SqlExecutor } from '../../services/SqlConnection';

export async function countRecords(
  executor: SqlExecutor,
): Promise<RecordCounts> {
  const [counts] = await executor.executeSql<RecordCounts>(
    'SELECT (SELECT COUNT(*) FROM routes) AS routeCount, (SELECT COUNT(*) FROM sessions) AS sessionCount',
  );
  return counts;
}
