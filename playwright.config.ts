import { defineConfig } from '@playwright/test';

const PORT = Number(process.env.TEST_PORT ?? 4173);

/** Another release's web build, whose launch the benchmark times beside this one's. */
export const BASELINE = process.env.BENCH_BASELINE;
export const BASELINE_PORT = PORT + 100;

function serve(folder: string, port: number) {
  const env = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };
  return { command: `npx expo serve "${folder}" --port ${port}`, port, env };
}

function launchOptions(...args: string[]) {
  return {
    executablePath: process.env.CHROMIUM_PATH || undefined,
    // The browser itself must reach nothing but the local server.
    args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost', ...args],
  };
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Kolkata',
    locale: 'en-IN',
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
  webServer: [serve('dist/web', PORT), ...(BASELINE ? [serve(BASELINE, BASELINE_PORT)] : [])],
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e',
      testMatch: 'screenshots.ts',
      use: { deviceScaleFactor: 1.5 },
    },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: 'run.ts',
      timeout: 7_200_000,
      // Without its JIT, Chromium runs JavaScript at about the pace of a phone's Hermes.
      use: {
        hasTouch: true,
        actionTimeout: 60_000,
        launchOptions: launchOptions('--js-flags=--jitless'),
      },
    },
  ],
});
