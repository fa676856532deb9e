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

  async dragElement(element: Locator, offset: { x: number; y: number }) {
    const { mouse } = this.root.page();
    await element.hover();
    const { x, y, width, height } = await measureElement(element);
    await mouse.down();
    await mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, {
      steps: 10,
    });
    await mouse.up();
  }

  /** Escape goes to the device under the pointer. */
  async pressSystemBack() {
    await this.root.hover();
    await this.root.page().keyboard.press('Escape');
  }
}

export async function measureElement(element: Locator) {
  const box = await element.boundingBox();
  if (box === null) {
    throw new Error('element is not visible');
  }
  return box;
}
