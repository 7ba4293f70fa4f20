const fs = require('node:fs');
const path = require('node:path');

const STATES_DIRECTORY = path.join(__dirname, '../states');
const ANIMATION_DURATION_MS = 700;

/**
 * Every screen and state, for the screenshots and the accessibility check. Each file in states/
 * exports a list of `{ name, scenario, now?, isPro?, prepareState?(app) }`.
 */
const SCREEN_STATES = fs.readdirSync(STATES_DIRECTORY).flatMap((fileName) =>
  require(path.join(STATES_DIRECTORY, fileName)).map((state) => ({
    ...state,
    name: `${path.parse(fileName).name}-${state.name}`,
  })),
);

async function openScreenState(app, { scenario, now, isPro, prepareState }) {
  await app.launchScenario(scenario, { now, isPro });
  await prepareState?.(app);
  await app.page.waitForTimeout(ANIMATION_DURATION_MS);
}

module.exports = { SCREEN_STATES, openScreenState };
