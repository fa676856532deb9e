import type { DeviceScreen } from './DeviceScreen';

/** Starts from the Route picker. */
export async function startSession(watch: DeviceScreen, routeName: RegExp) {
  await watch.pressControl(routeName);
  await watch.pressControl('Start');
  await watch.getText('Finding your position').waitFor();
}
