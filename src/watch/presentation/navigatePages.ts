import type { GuidanceEvent } from '../../domain/guidance/types';
import type { BannerKind } from './bannerContent';

/** From top to bottom. */
export const PAGER_PAGES = [
  'map',
  'statistics',
  'upcoming',
  'controls',
] as const;

/** `upcomingList` opens from `upcoming` and replaces the pager. */
export type NavigatePage = (typeof PAGER_PAGES)[number] | 'upcomingList';

const PROMPT_KINDS: BannerKind[] = ['turn', 'checkpoint', 'marker'];
const MAP_EVENT_TYPES: GuidanceEvent['type'][] = [
  'offRoute',
  'wrongWay',
  'finish',
];

/** A short prompt also covers the pages that have no banner, so that a haptic is always explained. */
export function isBannerOverlaid(
  page: NavigatePage,
  kind: BannerKind,
): boolean {
  return page !== 'map' && PROMPT_KINDS.includes(kind);
}

/** A lasting warning needs the map. The controls never move away from under a finger. */
export function selectPageAfterEvent(
  page: NavigatePage,
  { type }: GuidanceEvent,
): NavigatePage {
  return page !== 'controls' && MAP_EVENT_TYPES.includes(type) ? 'map' : page;
}

/** The back action switches pages, so that it can never leave or end a session. */
export function selectPageAfterBack(page: NavigatePage): NavigatePage {
  if (page === 'upcomingList') {
    return 'upcoming';
  }
  return page === 'map' ? 'controls' : 'map';
}
