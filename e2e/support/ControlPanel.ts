import type { Locator } from '@playwright/test';

type SwitchName =
  | 'Link'
  | 'Network'
  | 'Phone location'
  | 'Phone storage full'
  | 'Phone data locked'
  | 'GPS signal'
  | 'Watch location'
  | 'Heart rate'
  | 'Notifications'
  | 'Always-on display'
  | 'Battery Saver'
  | 'Watch data locked'
  | 'Watch storage full';
type SpeedName = 'Frozen' | '1×' | '10×' | '60×';
type MovementName = 'Follow' | 'Leave' | 'Reverse' | 'Stand';
type ButtonName =
  'Restart phone' | 'Restart watch' | 'Newer phone app' | 'Sample' | 'Empty';

export class ControlPanel {
  constructor(readonly root: Locator) {}

  async setSwitch(name: SwitchName, isOn: boolean) {
    await this.root.getByRole('switch', { name, exact: true }).setChecked(isOn);
  }

  async chooseOption(name: SpeedName | MovementName) {
    await this.root.getByRole('radio', { name, exact: true }).check();
  }

  async pressButton(name: ButtonName) {
    await this.root.getByRole('button', { name, exact: true }).click();
  }

  /** Moves the clock and the athlete, with one GPS fix each second. */
  async advanceTime(durationS: number) {
    await this.root.getByLabel('Seconds').fill(String(durationS));
    await this.root.getByRole('button', { name: 'Skip ahead' }).click();
  }
}
