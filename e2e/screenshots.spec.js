const { test } = require('./support/fixtures');
const { openScreenState, SCREEN_STATES } = require('./support/screenStates');

for (const state of SCREEN_STATES) {
  test(state.name, async ({ app }, { project }) => {
    await openScreenState(app, state);
    const { directoriesByColorScheme } = project.metadata;
    for (const [colorScheme, directory] of Object.entries(directoriesByColorScheme)) {
      await app.setColorScheme(colorScheme);
      await app.page.screenshot({ path: `screenshots/${directory}/${state.name}.png` });
    }
  });
}
