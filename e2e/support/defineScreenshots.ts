import { test } from '@playwright/test';
import {
  openPreview,
  type OpenPreviewOptions,
  type Preview,
} from './openPreview';

/** Lets the map's tiles and the layout after a press settle. */
const SETTLE_DURATION_MS = 300;

const VARIANTS_BY_DEVICE = {
  phone: {
    'light-390': { colorScheme: 'light', phone: 390 },
    'dark-390': { colorScheme: 'dark', phone: 390 },
    'light-360': { colorScheme: 'light', phone: 360 },
    'dark-360': { colorScheme: 'dark', phone: 360 },
    'light-430': { colorScheme: 'light', phone: 430 },
  },
  watch: { 'round-227': { watch: 227 }, 'round-192': { watch: 192 } },
} satisfies Record<string, Record<string, OpenPreviewOptions>>;

interface ScenarioOptions extends Pick<OpenPreviewOptions, 'data' | 'text'> {
  device?: keyof typeof VARIANTS_BY_DEVICE;
}

interface Scenario extends Preview {
  captureScreen: (screenName: string) => Promise<void>;
}

/** Runs a scenario in each theme and size. It writes `screenshots/<variant>/<screenName>.png`. */
export function defineScreenshots(
  title: string,
  { device = 'phone', ...options }: ScenarioOptions,
  runScenario: (scenario: Scenario) => Promise<void>,
) {
  const variants = Object.entries<OpenPreviewOptions>(
    VARIANTS_BY_DEVICE[device],
  );
  for (const [variantName, variant] of variants) {
    test(`${title} ${variantName}`, async ({ page }) => {
      const preview = await openPreview(page, { ...options, ...variant });
      await runScenario({
        ...preview,
        captureScreen: async screenName => {
          await page
            .locator('.leaflet-tile:not(.leaflet-tile-loaded)')
            .first()
            .waitFor({ state: 'detached' });
          await page.waitForTimeout(SETTLE_DURATION_MS);
          await preview[device].root.screenshot({
            path: `screenshots/${variantName}/${screenName}.png`,
          });
        },
      });
    });
  }
}
