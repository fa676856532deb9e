import { findWatchStatus } from '../../src/database/sync/routeStatusRepository';
import { listWatchRouteSummaries } from '../../src/database/watch/watchRouteRepository';
import type { Route } from '../../src/domain/routes/types';
import type { Session } from '../../src/domain/sessions/types';
import { MAX_RETRY_DELAY_MS } from '../../src/domain/sync/retryDelay';
import {
  startPhoneRuntime,
  type PhoneRuntime,
} from '../../src/lib/phoneRuntime';
import { createWatchLink } from '../../src/lib/sync/createWatchLink';
import type { SyncNotice } from '../../src/lib/sync/types';
import { sendRouteToWatch } from '../../src/lib/sync/watchRoutes';
import {
  startWatchRuntime,
  type WatchRuntime,
} from '../../src/lib/watchRuntime';
import {
  createTestPhone,
  type PhoneData,
  type TestPhone,
} from '../createTestPhone';
import {
  createTestWatch,
  type TestWatch,
  type WatchData,
} from '../createTestWatch';
import { createSession, createTrack } from '../factories/sessions';
import {
  createFakeTransportPair,
  type FakeLinkChannel,
  type FakeLinkTransport,
} from '../fakes/FakeLinkTransport';
import { waitForSync } from '../waitForSync';
import { storeWatchSession } from './storeWatchSession';

interface RunningPhone extends PhoneRuntime {
  fakes: TestPhone;
  transport: FakeLinkTransport;
  notices: SyncNotice[];
}

interface RunningWatch extends WatchRuntime {
  fakes: TestWatch;
  transport: FakeLinkTransport;
}

/** Both runtimes without UI, joined by the real link over a fake transport. */
export class TestDevicePair {
  static async start(phoneData: PhoneData = {}, watchData: WatchData = {}) {
    const { channel, phoneTransport, watchTransport } =
      createFakeTransportPair();
    const devices = new TestDevicePair(
      channel,
      await launchPhone(await createTestPhone(phoneData), phoneTransport),
      await launchWatch(await createTestWatch(watchData), watchTransport),
    );
    await waitForSync();
    return devices;
  }

  /** Starts with `route` on the phone and acknowledged by the watch. */
  static async startWithSentRoute(route: Route, phoneData: PhoneData = {}) {
    const devices = await this.start({ routes: [route], ...phoneData });
    await devices.sendRoute(route.id);
    return devices;
  }

  private constructor(
    readonly channel: FakeLinkChannel,
    public phone: RunningPhone,
    public watch: RunningWatch,
  ) {}

  /** Other `fakes` stand for a reinstall. */
  async restartPhone(fakes = this.phone.fakes) {
    await this.phone.stopRuntime();
    this.phone = await launchPhone(fakes, this.phone.transport);
  }

  /** Other `fakes` stand for a reinstall or another watch. */
  async restartWatch(fakes = this.watch.fakes) {
    await this.watch.stopRuntime();
    this.watch = await launchWatch(fakes, this.watch.transport);
  }

  async sendRoute(routeId: string) {
    await sendRouteToWatch(this.phone, routeId);
    await waitForSync();
  }

  async saveSession(
    route: Route,
    overrides: Partial<Session> = {},
    pointCount = 3,
  ) {
    const session = createSession(route, overrides);
    const track = createTrack(session, pointCount);
    await storeWatchSession(this.watch, { session, track, route });
    await waitForSync();
    return { session, track };
  }

  /** Removes the link's faults, connects it and lets both sides retry. */
  async restoreLink() {
    this.channel.clearFaults();
    this.channel.setStatus('connected');
    await this.runRetries();
  }

  async runRetries() {
    await waitForSync();
    this.phone.fakes.clock.advanceTime(MAX_RETRY_DELAY_MS);
    this.watch.fakes.clock.advanceTime(MAX_RETRY_DELAY_MS);
    await waitForSync();
  }

  async releaseDelayedChunks() {
    await waitForSync();
    this.channel.releaseDelayedChunks();
    await waitForSync();
  }

  async readWatchRouteNames() {
    await waitForSync();
    const summaries = await listWatchRouteSummaries(this.watch.database);
    return summaries.map(summary => summary.name);
  }

  async readRouteStatus(routeId: string) {
    await waitForSync();
    return findWatchStatus(this.phone.database, routeId);
  }
}

async function launchPhone(fakes: TestPhone, transport: FakeLinkTransport) {
  const watchLink = createWatchLink(transport);
  const runtime = await startPhoneRuntime({ ...fakes, watchLink });
  const notices: SyncNotice[] = [];
  runtime.onSyncNotice(notice => notices.push(notice));
  return { ...runtime, fakes, transport, notices };
}

async function launchWatch(fakes: TestWatch, transport: FakeLinkTransport) {
  const watchLink = createWatchLink(transport);
  const runtime = await startWatchRuntime({ ...fakes, watchLink });
  return { ...runtime, fakes, transport };
}
