import type { RouteOutline } from '../../domain/routes/routeOutline';
import type {
  RouteListFilter,
  RouteSortOrder,
  RouteSummary,
} from '../../domain/routes/routeSummary';
import { getTagKey } from '../../domain/routes/tags';
import { normalizeSearchText } from '../../domain/text/unicodeText';
import type { SqlExecutor } from '../../services/SqlConnection';

export const ROUTE_PAGE_SIZE = 20;

const ORDER_CLAUSES: Record<RouteSortOrder, string> = {
  name: 'candidates.normalizedName, candidates.routeId',
  date: 'candidates.updatedAt DESC, candidates.routeId DESC',
};

const ALL_ROUTES =
  'SELECT id AS routeId, normalizedName, updatedAt FROM routes';
const TAGGED_ROUTES =
  'SELECT routeId, normalizedName, updatedAt FROM routeTags WHERE tagKey = ?';

interface RouteSummaryRow extends Omit<RouteSummary, 'outline'> {
  outlineJson: string;
}

export async function listRouteSummaries(
  executor: SqlExecutor,
  { sortOrder, tag, searchText }: RouteListFilter,
  pageIndex: number,
): Promise<RouteSummary[]> {
  const tagParameters = tag === null ? [] : [getTagKey(tag)];
  const rows = await executor.executeSql<RouteSummaryRow>(
    `SELECT id, name, totalDistanceM, pointCount, routes.updatedAt AS updatedAt, watchStatus, outlineJson,
       (SELECT COUNT(*) FROM sessions WHERE sessions.routeId = routes.id) AS sessionCount
     FROM (${tag === null ? ALL_ROUTES : TAGGED_ROUTES}) AS candidates
     JOIN routes ON routes.id = candidates.routeId
     WHERE instr(candidates.normalizedName, ?) > 0
     ORDER BY ${ORDER_CLAUSES[sortOrder]}
     LIMIT ${ROUTE_PAGE_SIZE} OFFSET ${pageIndex * ROUTE_PAGE_SIZE}`,
    [...tagParameters, normalizeSearchText(searchText)],
  );
  return rows.map(({ outlineJson, ...fields }) => ({
    ...fields,
    outline: JSON.parse(outlineJson) as RouteOutline,
  }));
}
