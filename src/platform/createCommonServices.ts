import { v4 as createUuid } from 'uuid';
import { createWatchLink } from '../lib/sync/createWatchLink';
import type { CommonServices } from '../services/AppServices';
import { backButton } from './backButton';
import { createClock } from './createClock';
import { linkTransport } from './linkTransport';
import { openSqlConnection } from './openSqlConnection';

export function createCommonServices(
  getMonotonicMs: () => number,
): CommonServices {
  return {
    openSqlConnection,
    createId: () => createUuid(),
    clock: createClock(getMonotonicMs),
    watchLink: createWatchLink(linkTransport),
    backButton,
  };
}
