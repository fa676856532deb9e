import { getTagKey, normalizeTags } from '../../domain/routes/tags';
import type { Route } from '../../domain/routes/types';
import { normalizeSearchText } from '../../domain/text/unicodeText';
import type { SqlExecutor } from '../../services/SqlConnection';
import { insertRow } from '../rowStatements';

export async function replaceRouteTags(
  transaction: SqlExecutor,
  route: Route,
): Promise<void> {
  await transaction.executeSql('DELETE FROM routeTags WHERE routeId = ?', [
    route.id,
  ]);
  for (const tag of normalizeTags(route.tags)) {
    await insertRow(transaction, 'routeTags', {
      routeId: route.id,
      tagKey: getTagKey(tag),
      tag,
      normalizedName: normalizeSearchText(route.name),
      updatedAt: route.updatedAt,
    });
  }
}

/** Every tag in use, the most frequent first. */
export async function listTags(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.executeSql<{ tag: string }>(
    'SELECT MIN(tag) AS tag FROM routeTags GROUP BY tagKey ORDER BY COUNT(*) DESC, tagKey',
  );
  return rows.map(row => row.tag);
}
