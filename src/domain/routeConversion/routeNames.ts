import { MAX_ROUTE_NAME_LENGTH, type RouteDraft } from '../routes/types';
import { countCodePoints, truncateText } from '../text/unicodeText';
import type { RouteConversion, RouteSource } from './types';

export function suggestRouteName(
  source: RouteSource,
  fallbackName: string,
  lineIndex = 0,
): string {
  const lineName =
    source.type === 'lines' ? source.lines[lineIndex].name : null;
  return truncateText(
    lineName ?? source.name ?? fallbackName,
    MAX_ROUTE_NAME_LENGTH,
  );
}

/** The parts of a split are numbered with equal width, so that they sort by name: "Tour (02/12)". */
export function buildRouteDrafts(
  { routes, tags }: RouteConversion,
  name: string,
): RouteDraft[] {
  const countText = String(routes.length);
  return routes.map((route, index) => {
    const numberText = String(index + 1).padStart(countText.length, '0');
    const suffix = routes.length > 1 ? ` (${numberText}/${countText})` : '';
    return { ...route, tags, name: appendNameSuffix(name, suffix) };
  });
}

/** Shortens `name` as far as the length limit requires. */
export function appendNameSuffix(name: string, suffix: string): string {
  const stem = truncateText(
    name.trim(),
    MAX_ROUTE_NAME_LENGTH - countCodePoints(suffix),
  );
  return stem.trimEnd() + suffix;
}
