import { act, render } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import type { LatLng } from '../src/domain/geometry/types';
import type { Route } from '../src/domain/routes/types';
import { WatchRuntimeHost } from '../src/lib/WatchRuntimeHost';
import type { WatchServices } from '../src/services/AppServices';
import { WatchApp } from '../WatchApp';
import { configureTestUi } from './configureTestUi';
import {
  createTestWatch,
  type TestWatch,
  type WatchData,
} from './createTestWatch';
import { flushUpdates } from './flushUpdates';
import { pressControl } from './pressControl';
import {
  moveWatchInOneTask,
  waitForWrites,
  type WatchMovement,
} from './simulation/watchMovement';

/** Launches the watch app and waits for its first screen. */
export async function renderWatchApp(services: WatchServices) {
  configureTestUi();
  AppState.currentState = 'active';
  const host = WatchRuntimeHost.start(services);
  const view = render(<WatchApp host={host} />);
  await flushUpdates();

  /** Ends the process without a chance to write. */
  async function killApp() {
    view.unmount();
    await host.stopRuntime();
  }

  return { view, host, killApp };
}

/** Launches a watch that has `route`, and starts a session on it through the screens. */
export async function renderWatchSession(route: Route, data: WatchData = {}) {
  const watch = await createTestWatch({ routes: [route], ...data });
  const app = await renderWatchApp(watch);
  await startRoute(route);
  return { watch, ...app };
}

/** Selects `route` in the Route picker and presses Start. */
export async function startRoute({ name }: Route) {
  await pressControl(new RegExp(`^${name},`));
  await pressControl('Start');
}

/** `moveWatch` for a watch whose screens are rendered. */
export function moveRenderedWatch(
  watch: TestWatch,
  line: readonly LatLng[],
  movement?: WatchMovement,
) {
  return act(() => moveWatchInOneTask(watch, line, movement));
}

/** Lets time pass with no sensor events. */
export function advanceWatchTime(watch: TestWatch, durationS: number) {
  return act(() => {
    watch.clock.advanceTime(durationS * 1000);
    return waitForWrites();
  });
}

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  const { calls } = jest.spyOn(AppState, 'addEventListener').mock;
  act(() => calls.forEach(([, listener]) => listener(status)));
  await flushUpdates();
}
