import { findRoute } from '../../src/database/phone/routeRepository';
import { findSession } from '../../src/database/phone/sessionRepository';
import { findWatchRoute } from '../../src/database/watch/watchRouteRepository';
import type { Route } from '../../src/domain/routes/types';
import type { RecordedSession } from '../../src/domain/sessions/types';
import {
  DISTANCE_UNITS,
  type DistanceUnit,
} from '../../src/domain/units/distance';
import { deleteRoute } from '../../src/lib/routes/deleteRoute';
import {
  saveNewRoutes,
  saveRouteChanges,
} from '../../src/lib/routes/saveRoute';
import { deleteSession } from '../../src/lib/sessions/deleteSession';
import { saveSettings } from '../../src/lib/settings/saveSettings';
import {
  removeRouteFromWatch,
  resyncAllRoutes,
  sendRouteToWatch,
} from '../../src/lib/sync/watchRoutes';
import type { SqlExecutor } from '../../src/services/SqlConnection';
import { createSequentialId } from '../factories/ids';
import { createLargeRoute } from '../factories/messages';
import { createRoute } from '../factories/routes';
import { createSession, createTrack } from '../factories/sessions';
import { storeWatchSession } from './storeWatchSession';
import type { TestDevicePair } from './TestDevicePair';

/**
 * Performs the user's actions and records what must hold once sync has finished. An action whose
 * write fails records nothing. `choice` is a random integer that selects the action's operand.
 */
export class SyncModel {
  sentRouteIds = new Set<string>();
  readonly sessionsById = new Map<string, RecordedSession>();
  unit: DistanceUnit = 'km';

  constructor(private readonly devices: TestDevicePair) {}

  async createRoute(choice: number) {
    const draft = choice % 5 === 0 ? createLargeRoute() : createRoute();
    await saveNewRoutes(this.devices.phone, [draft]);
  }

  renameRoute(choice: number) {
    return this.changeRoute(choice, route =>
      saveRouteChanges(this.devices.phone, route.id, {
        ...route,
        name: createSequentialId(),
      }),
    );
  }

  /** The start alternates between two positions, so an earlier best time can count again. */
  moveStart(choice: number) {
    return this.changeRoute(choice, route => {
      const [start, ...otherPoints] = route.points;
      return saveRouteChanges(this.devices.phone, route.id, {
        ...route,
        points: [{ ...start, lat: 1 - start.lat }, ...otherPoints],
      });
    });
  }

  sendRoute(choice: number) {
    return this.changeRoute(choice, async ({ id }) => {
      await sendRouteToWatch(this.devices.phone, id);
      this.sentRouteIds.add(id);
    });
  }

  removeRouteFromWatch(choice: number) {
    return this.changeRoute(choice, async ({ id }) => {
      await removeRouteFromWatch(this.devices.phone, id);
      this.sentRouteIds.delete(id);
    });
  }

  deleteRoute(choice: number) {
    const { phone } = this.devices;
    return this.changeRoute(choice, async ({ id }) => {
      // Both enter the database's queue together, so no session can arrive between them.
      const [sessions] = await Promise.all([
        phone.database.executeSql<{ id: string }>(
          'SELECT id FROM sessions WHERE routeId = ?',
          [id],
        ),
        deleteRoute(phone, id),
      ]);
      this.sentRouteIds.delete(id);
      sessions.forEach(session => this.sessionsById.delete(session.id));
    });
  }

  async resyncRoutes() {
    const { phone } = this.devices;
    const [routeIds] = await Promise.all([
      listIds(phone.database, 'routes'),
      resyncAllRoutes(phone),
    ]);
    this.sentRouteIds = new Set(routeIds);
  }

  async changeUnit(choice: number) {
    const unit = DISTANCE_UNITS[choice % DISTANCE_UNITS.length];
    await saveSettings(this.devices.phone, { unit });
    this.unit = unit;
  }

  async saveSession(choice: number) {
    const { watch } = this.devices;
    const routeId = await selectId(watch.database, 'routes', choice);
    const route = (await findWatchRoute(watch.database, routeId))?.route;
    if (route) {
      const session = createSession(route, { routeDurationS: 100 + choice });
      const recorded = { session, route, track: createTrack(session, 5) };
      await storeWatchSession(watch, recorded);
      this.sessionsById.set(session.id, recorded);
    }
  }

  async deleteSession(choice: number) {
    const { phone } = this.devices;
    const sessionId = await selectId(phone.database, 'sessions', choice);
    const session = await findSession(phone.database, sessionId);
    if (session) {
      await deleteSession(phone, session);
      this.sessionsById.delete(sessionId);
    }
  }

  /** The profile of the fastest session on the current path of `route`. */
  getBestProfile(route: Route) {
    const durationsS = [...this.sessionsById.values()]
      .filter(recorded => recorded.route.id === route.id)
      .filter(recorded => recorded.route.points[0].lat === route.points[0].lat)
      .map(recorded => Number(recorded.session.routeDurationS));
    return durationsS.length === 0 ? null : [0, Math.min(...durationsS)];
  }

  private async changeRoute(
    choice: number,
    applyChange: (route: Route) => Promise<unknown>,
  ) {
    const { database } = this.devices.phone;
    const routeId = await selectId(database, 'routes', choice);
    const route = await findRoute(database, routeId);
    if (route) {
      await applyChange(route);
    }
  }
}

export async function listIds(executor: SqlExecutor, tableName: string) {
  const rows = await executor.executeSql<{ id: string }>(
    `SELECT id FROM ${tableName} ORDER BY id`,
  );
  return rows.map(row => row.id);
}

/** Returns an empty string for an empty table. */
async function selectId(
  executor: SqlExecutor,
  tableName: string,
  choice: number,
) {
  const ids = await listIds(executor, tableName);
  return ids.at(choice % ids.length) ?? '';
}
