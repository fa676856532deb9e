import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const HOST = '127.0.0.1';
const port = Number(process.env.PREVIEW_PORT ?? 5300);
// Each port has its own directories, so a run keeps the results of a run on another port.
const viteOptions = `--outDir ../build/preview-${port} --logLevel error`;
const launchOptions = {
  executablePath: findChromium(),
  args: ['--disable-gpu'],
};
// Like Hermes, the page then interprets JavaScript. WebAssembly, and so SQLite, stays compiled.
const INTERPRETER_FLAG = '--js-flags=--no-opt --no-maglev --no-sparkplug';

export default defineConfig({
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://${HOST}:${port}`,
    viewport: { width: 1280, height: 1000 },
    locale: 'en-GB',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      // Chromium applies `text-size-adjust`, and so the `text` option, only in mobile emulation.
      use: { deviceScaleFactor: 2, isMobile: true },
    },
    {
      name: 'benchmarks',
      testDir: 'benchmarks/screens',
      timeout: 300_000,
      use: {
        actionTimeout: 120_000,
        launchOptions: {
          ...launchOptions,
          args: [...launchOptions.args, INTERPRETER_FLAG],
        },
      },
    },
  ],
  webServer: {
    command: `vite build ${viteOptions} --emptyOutDir && vite preview ${viteOptions} --host ${HOST} --port ${port} --strictPort`,
    url: `http://${HOST}:${port}`,
    timeout: 180_000,
  },
});
