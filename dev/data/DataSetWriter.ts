import type { LatLng } from '../../src/domain/geometry/types';
import type {
  DraftPoint,
  Route,
  RouteDraft,
} from '../../src/domain/routes/types';
import type { DistanceUnit } from '../../src/domain/units/distance';
import {
  startPhoneRuntime,
  type PhoneRuntime,
} from '../../src/lib/phoneRuntime';
import {
  saveNewRoutes,
  saveRouteChanges,
} from '../../src/lib/routes/saveRoute';
import { saveSettings } from '../../src/lib/settings/saveSettings';
import { sendRouteToWatch } from '../../src/lib/sync/watchRoutes';
import {
  startWatchRuntime,
  type WatchRuntime,
} from '../../src/lib/watchRuntime';
import { waitForSync } from '../../test/waitForSync';
import type { Devices } from '../services/createDevices';
import { SimulatedAthlete, type Signal } from '../simulation/SimulatedAthlete';

export interface RouteTemplate extends Omit<RouteDraft, 'points'> {
  /** A point is a waypoint unless it has a `kind`. */
  points: (LatLng & Partial<DraftPoint>)[];
}

interface SessionLeg {
  /** The fraction of the route at which the leg ends. */
  endFraction: number;
  isPaused?: boolean;
  missingSignals?: Signal[];
}

interface SessionPlan {
  flatSpeedMps: number;
  /** By default, the whole route in one leg. */
  legs?: SessionLeg[];
  /** The athlete waits at the end until the session is this long. */
  minDurationS?: number;
  fixIntervalS?: number;
}

/** Creates data as a user does: through the use cases, the recorder and the link. */
export class DataSetWriter {
  static async start(devices: Devices): Promise<DataSetWriter> {
    return new DataSetWriter(
      devices,
      await startPhoneRuntime(devices.phone),
      await startWatchRuntime(devices.watch),
      new SimulatedAthlete(devices.watch),
    );
  }

  private constructor(
    private readonly devices: Devices,
    private readonly phone: PhoneRuntime,
    private readonly watch: WatchRuntime,
    private readonly athlete: SimulatedAthlete,
  ) {}

  /** `localTime` is HH:MM. */
  setClock(daysAgo: number, localTime: string): void {
    const [hour, minute] = localTime.split(':').map(Number);
    const date = new Date();
    date.setDate(date.getDate() - daysAgo);
    this.devices.phone.clock.setEpochMs(date.setHours(hour, minute, 0, 0));
  }

  async setUnit(unit: DistanceUnit): Promise<void> {
    await saveSettings(this.phone, { unit });
  }

  async addRoute(template: RouteTemplate): Promise<Route> {
    const [route] = await saveNewRoutes(this.phone, [
      this.buildDraft(template),
    ]);
    return route;
  }

  async editRoute(route: Route, template: RouteTemplate): Promise<void> {
    await saveRouteChanges(this.phone, route.id, this.buildDraft(template));
  }

  /** Sends `route` to the watch, records it there and transfers the session. */
  async recordSession(route: Route, plan: SessionPlan): Promise<void> {
    const { recorder } = this.watch;
    await sendRouteToWatch(this.phone, route.id);
    await waitForSync();
    await recorder.startSession(route.id);
    await this.followPlan(plan);
    await recorder.endSession();
    await recorder.saveSession();
    await waitForSync();
  }

  async stopRuntimes(): Promise<void> {
    await this.phone.stopRuntime();
    await this.watch.stopRuntime();
  }

  private async followPlan({
    flatSpeedMps,
    legs = [{ endFraction: 1 }],
    minDurationS = 0,
    fixIntervalS = 1,
  }: SessionPlan): Promise<void> {
    const { clock, recorder } = this.watch;
    const minEndMs = clock.getMonotonicMs() + minDurationS * 1000;
    this.athlete.flatSpeedMps = flatSpeedMps;
    for (const leg of legs) {
      await this.followLeg(leg, fixIntervalS);
    }
    while (clock.getMonotonicMs() < minEndMs) {
      this.athlete.advanceStep(recorder.getSnapshot());
    }
  }

  private async followLeg(
    { endFraction, isPaused = false, missingSignals }: SessionLeg,
    fixIntervalS: number,
  ): Promise<void> {
    const { athlete } = this;
    const { recorder } = this.watch;
    athlete.missingSignals = new Set(missingSignals);
    athlete.movingStatus = isPaused ? 'paused' : 'recording';
    if (isPaused) {
      await recorder.pauseSession();
    }
    do {
      athlete.advanceStep(recorder.getSnapshot(), fixIntervalS);
    } while (athlete.completedFraction < endFraction);
    if (isPaused) {
      await recorder.resumeSession();
    }
  }

  private buildDraft(template: RouteTemplate): RouteDraft {
    const points = template.points.map((point): DraftPoint => ({
      id: this.phone.createId(),
      kind: 'waypoint',
      emoji: null,
      label: null,
      elevationM: null,
      ...point,
    }));
    return { ...template, points };
  }
}
