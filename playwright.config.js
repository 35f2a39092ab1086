const {availableParallelism} = require('node:os');
const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./e2e/support/chromium');

const LOCAL_START_HOUR = 10;

/** A zone in which it is now mid-morning, so that "today" cannot end during a run. */
function selectTimeZone() {
  const hoursBehindUtc =
    ((new Date().getUTCHours() - LOCAL_START_HOUR + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

// Worker processes inherit these values.
process.env.E2E_TIME_ZONE ??= selectTimeZone();
process.env.E2E_RUN_ID ??= String(process.pid);
process.env.TZ = process.env.E2E_TIME_ZONE;

const isStackReused = Boolean(process.env.REUSE_STACK);

module.exports = defineConfig({
  testDir: 'e2e',
  // Several runs can share one stack, and Playwright empties this directory.
  outputDir: `build/e2e/${isStackReused ? process.env.E2E_RUN_ID : 'results'}`,
  globalSetup: isStackReused ? undefined : './e2e/support/globalSetup.js',
  workers: isStackReused
    ? 1
    : Math.min(4, Math.ceil(availableParallelism() / 2)),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240000,
  expect: {timeout: 30000},
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: process.env.TZ,
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium(), args: ['--disable-quic']},
  },
  projects: [
    {name: 'e2e', testMatch: '*.spec.js'},
    {name: 'contract-server', testMatch: '*.contract.js'},
    {
      name: 'contract-in-memory',
      testMatch: '*.contract.js',
      use: {isInMemory: true},
    },
    {
      name: 'screenshots',
      testMatch: '*.scenes.js',
      use: JSON.parse(process.env.SCENE_OPTIONS ?? '{}'),
    },
  ],
});
