import fc from 'fast-check';
import { createTestPhone } from '../createTestPhone';
import { createTestWatch } from '../createTestWatch';
import { createRoute } from '../factories/routes';
import type { ChunkFault } from '../fakes/FakeLinkTransport';
import type { SqlJsStorage } from '../fakes/SqlJsStorage';
import { SyncModel } from './SyncModel';
import { TestDevicePair } from './TestDevicePair';

const HOUR_MS = 3_600_000;
const DISK_FULL_MESSAGE = 'database or disk is full';

type Action = (runner: ScheduleRunner, choice: number) => Promise<void> | void;

const ACTIONS: Record<string, Action> = {
  createRoute: ({ model }, choice) => model.createRoute(choice),
  renameRoute: ({ model }, choice) => model.renameRoute(choice),
  moveStart: ({ model }, choice) => model.moveStart(choice),
  sendRoute: ({ model }, choice) => model.sendRoute(choice),
  removeFromWatch: ({ model }, choice) => model.removeRouteFromWatch(choice),
  deleteRoute: ({ model }, choice) => model.deleteRoute(choice),
  resyncRoutes: ({ model }) => model.resyncRoutes(),
  changeUnit: ({ model }, choice) => model.changeUnit(choice),
  saveSession: ({ model }, choice) => model.saveSession(choice),
  deleteSession: ({ model }, choice) => model.deleteSession(choice),
  connectLink: ({ devices }) => devices.channel.setStatus('connected'),
  disconnectLink: ({ devices }) => devices.channel.setStatus('outOfRange'),
  releaseChunks: ({ devices }) => devices.channel.releaseDelayedChunks(),
  runRetries: ({ devices }) => devices.runRetries(),
  restartPhone: ({ devices }) => devices.restartPhone(),
  restartWatch: ({ devices }) => devices.restartWatch(),
  reinstallApp: (runner, choice) =>
    choice % 3 === 0 ? runner.reinstallPhone() : runner.reinstallWatch(),
  setPhoneStorage: ({ devices }, choice) =>
    setStorageState(devices.phone.fakes.storage, choice),
  setWatchStorage: ({ devices }, choice) =>
    setStorageState(devices.watch.fakes.storage, choice),
  setPhoneClockBack: ({ devices }) => {
    const { clock } = devices.phone.fakes;
    clock.setEpochMs(clock.getEpochMs() - HOUR_MS);
  },
};

/** These appear twice as often, so that most schedules have data in transit. */
const FREQUENT_ACTIONS = [
  'createRoute',
  'sendRoute',
  'saveSession',
  'connectLink',
];

interface Step {
  actionName: string;
  choice: number;
  /** How far sync runs before the next step. A small count interrupts an exchange. */
  microtaskCount: number;
}

export interface Schedule {
  steps: Step[];
  /** Applied to successive chunks, cyclically. */
  chunkFaults: (ChunkFault | null)[];
}

export const scheduleArbitrary: fc.Arbitrary<Schedule> = fc.record({
  steps: fc.array(
    fc.record({
      actionName: fc.constantFrom(...FREQUENT_ACTIONS, ...Object.keys(ACTIONS)),
      choice: fc.nat(59),
      microtaskCount: fc.oneof(fc.nat(150), fc.constant(1000)),
    }),
    { maxLength: 40, size: 'max' },
  ),
  chunkFaults: fc.array(
    fc.option(
      fc.constantFrom<ChunkFault>('drop', 'duplicate', 'delay', 'disconnect'),
      { freq: 2 },
    ),
    { minLength: 1, maxLength: 30, size: 'max' },
  ),
});

/** Runs one schedule of user actions and faults on a pair of devices. */
export class ScheduleRunner {
  static async start() {
    const route = createRoute();
    const runner = new ScheduleRunner(
      await TestDevicePair.startWithSentRoute(route),
    );
    runner.model.sentRouteIds.add(route.id);
    return runner;
  }

  model: SyncModel;

  private constructor(readonly devices: TestDevicePair) {
    this.model = new SyncModel(devices);
  }

  async runSchedule({ steps, chunkFaults }: Schedule) {
    let chunkCount = 0;
    this.devices.channel.selectFault = () =>
      chunkFaults[chunkCount++ % chunkFaults.length];
    for (const step of steps) {
      await this.runStep(step);
    }
    await this.removeFaults();
  }

  /** The new installation starts out of range with its clock set back, and the user resyncs. */
  async reinstallPhone() {
    const { channel, phone } = this.devices;
    const { selectFault } = channel;
    await this.removeFaults();
    channel.selectFault = selectFault;
    channel.setStatus('outOfRange');

    const fakes = await createTestPhone();
    fakes.clock.setEpochMs(phone.clock.getEpochMs() - HOUR_MS);
    await this.devices.restartPhone(fakes);
    phone.fakes.storage.sqlite.close();
    this.model = new SyncModel(this.devices);
    await this.model.resyncRoutes();
  }

  /** Uninstalling erases the sessions on the watch, so the user transfers them first. */
  async reinstallWatch() {
    const { channel, watch } = this.devices;
    const { selectFault } = channel;
    this.freeStorage();
    await this.devices.restoreLink();
    channel.selectFault = selectFault;

    await this.devices.restartWatch(await createTestWatch());
    watch.fakes.storage.sqlite.close();
  }

  /** sql.js frees a database's memory only when it is closed. */
  async closeDevices() {
    for (const device of [this.devices.phone, this.devices.watch]) {
      await device.stopRuntime();
      device.fakes.storage.sqlite.close();
    }
  }

  private async runStep({ actionName, choice, microtaskCount }: Step) {
    try {
      await ACTIONS[actionName](this, choice);
    } catch (error) {
      if (!String(error).includes(DISK_FULL_MESSAGE)) {
        throw error;
      }
    }
    for (let index = 0; index < microtaskCount; index += 1) {
      await Promise.resolve();
    }
  }

  /** The delayed chunks arrive last, when they are the most outdated. */
  private async removeFaults() {
    this.freeStorage();
    await this.devices.restoreLink();
    await this.devices.releaseDelayedChunks();
  }

  private freeStorage() {
    setStorageState(this.devices.phone.fakes.storage, 0);
    setStorageState(this.devices.watch.fakes.storage, 0);
  }
}

/** Selects between a real SQLITE_FULL partway through a transaction, no writes at all, and free space. */
function setStorageState(storage: SqlJsStorage, choice: number) {
  storage.setDiskFull(choice % 4 === 1);
  storage.writeError = choice % 4 === 2 ? new Error(DISK_FULL_MESSAGE) : null;
}
