const { AxeBuilder } = require('@axe-core/playwright');
const { test, expect } = require('./support/fixtures');
const { openScreenState, SCREEN_STATES } = require('./support/screenStates');

async function listSeriousFindings({ page, setColorScheme }, colorScheme) {
  await setColorScheme(colorScheme);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`));
}

for (const state of SCREEN_STATES) {
  test(`${state.name} has no serious axe finding in either theme`, async ({ app }) => {
    await openScreenState(app, state);
    const lightFindings = await listSeriousFindings(app, 'light');
    const darkFindings = await listSeriousFindings(app, 'dark');
    expect([...lightFindings, ...darkFindings]).toEqual([]);
  });
}
