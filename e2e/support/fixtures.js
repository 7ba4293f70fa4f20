const { test: baseTest, expect } = require('@playwright/test');
const { i18n } = require('../../src/i18n');

const BACKGROUND_COLORS = { light: 'rgb(248, 249, 250)', dark: 'rgb(13, 21, 17)' };

// Times are Berlin summer time; the default date is Tuesday 22 June 2027.
function toDate(localTime) {
  return new Date(`${localTime.includes('T') ? '' : '2027-06-22T'}${localTime}:00+02:00`);
}

function createAppDriver(page, t) {
  /** `name` matches part of the accessible name. With several matches, the first is pressed. */
  const pressControl = (role, name) => page.getByRole(role, { name }).first().click();
  const waitUntilLaunched = () => page.getByRole('heading').first().waitFor();

  return {
    page,
    t,
    pressControl,
    pressButton: (name) => pressControl('button', name),
    openTab: (tabName) => pressControl('tab', t(`common.tabs.${tabName}`)),
    typeText: (name, text) => page.getByRole('textbox', { name }).fill(text),
    pickValue: (value) => page.getByTestId('dateTimePicker').last().fill(value),
    /** @param {string} localTime `HH:mm` or `YYYY-MM-DDTHH:mm`. */
    setLocalTime: (localTime) => page.clock.setSystemTime(toDate(localTime)),
    setDeviceState: (changes) =>
      page.evaluate((state) => window.devServices.deviceState.setState(state), changes),
    async launchScenario(scenario, { now = '07:02', isPro = false } = {}) {
      await page.clock.install({ time: toDate(now) });
      await page.goto(`/?scenario=${scenario}${isPro ? '&pro=1' : ''}`);
      await waitUntilLaunched();
    },
    async setColorScheme(colorScheme) {
      await page.emulateMedia({ colorScheme });
      // The app re-renders in the frame after the media query changes.
      await page.waitForFunction(
        (color) => document.querySelector(`[style*="background-color: ${color}"]`),
        BACKGROUND_COLORS[colorScheme],
      );
    },
    async relaunchApp() {
      await page.reload();
      await waitUntilLaunched();
    },
  };
}

/** Adds the `app` driver, and fails a test whose page throws or logs an error. */
const test = baseTest.extend({
  app: async ({ page, locale }, runTest) => {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    await runTest(createAppDriver(page, i18n.getFixedT(locale.split('-')[0])));
    expect(errorMessages).toEqual([]);
  },
});

module.exports = { test, expect };
