import type { FileChooser, Locator } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { DeviceScreen, measureElement } from './DeviceScreen';

const LONG_PRESS_DURATION_MS = 800;

export class PhoneScreen extends DeviceScreen {
  getMap() {
    return this.getControl('Map', 'application');
  }

  /** `title` is the point's label or role: "Start", "Checkpoint 2", "Water". */
  getPin(title: string) {
    return this.getMap().getByLabel(title, { exact: true });
  }

  /** The fractions are measured from the map's top left corner. */
  async tapMap(xFraction: number, yFraction: number) {
    const { width, height } = await measureElement(this.getMap());
    await this.getMap().click({
      position: { x: width * xFraction, y: height * yFraction },
    });
  }

  async longPressElement(element: Locator) {
    await element.click({ delay: LONG_PRESS_DURATION_MS });
  }

  /** Presses the button that opens the file picker, and chooses `file`. */
  async pickFile(
    buttonName: string | RegExp,
    file: Parameters<FileChooser['setFiles']>[0],
  ) {
    const pendingChooser = this.root.page().waitForEvent('filechooser');
    await this.pressControl(buttonName);
    await (await pendingChooser).setFiles(file);
  }

  /** Presses the button that opens the share sheet, and returns the shared file. */
  async shareFile(buttonName: string | RegExp) {
    const pendingDownload = this.root.page().waitForEvent('download');
    await this.pressControl(buttonName);
    const download = await pendingDownload;
    return {
      fileName: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }
}
