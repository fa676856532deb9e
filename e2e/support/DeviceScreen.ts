import type { Locator } from '@playwright/test';

type Role = Parameters<Locator['getByRole']>[0];

/** The screen of the phone or the watch. A string matches exactly. */
export class DeviceScreen {
  constructor(readonly root: Locator) {}

  getControl(name: string | RegExp, role: Role = 'button') {
    return this.root.getByRole(role, { name, exact: true });
  }

  /** Ignores the screens lower in the navigation stack, which stay mounted. */
  getText(text: string | RegExp) {
    return this.root.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressControl(name: string | RegExp, role?: Role) {
    await this.getControl(name, role).click();
  }

  /** Escape goes to the device under the pointer. */
  async pressSystemBack() {
    await this.root.hover();
    await this.root.page().keyboard.press('Escape');
  }
}
