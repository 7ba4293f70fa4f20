const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./e2e/support/findChromium');

const port = Number(process.env.E2E_PORT ?? 8090);

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  maxFailures: 4,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: 'flows/*.spec.js' },
    { name: 'accessibility', testMatch: 'accessibility.spec.js' },
    { name: 'bench', testDir: 'bench', testMatch: 'screens.bench.js', timeout: 0 },
    {
      name: 'screenshots-en',
      testMatch: 'screenshots.spec.js',
      metadata: { directoriesByColorScheme: { light: 'light', dark: 'dark' } },
    },
    {
      name: 'screenshots-de',
      testMatch: 'screenshots.spec.js',
      metadata: { directoriesByColorScheme: { light: 'narrow-de' } },
      use: { locale: 'de-DE', viewport: { width: 320, height: 640 } },
    },
  ],
  webServer: {
    command: `npm run export:dev && npx expo serve dev/dist --port ${port}`,
    port,
    timeout: 600_000,
  },
});
