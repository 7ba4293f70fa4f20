const backup = require('../../test/fixtures/backup-v1.json');
const { pickBackupFile } = require('../support/pickBackupFile');
const { createSettingsState, createSheetState } = require('../support/settingsStates');

const BACKUP_TEXT = JSON.stringify(backup);

function createSectionState(name, headingKey) {
  return createSettingsState(name, (app) =>
    app.page
      .getByRole('heading', { name: app.t(headingKey), exact: true })
      .evaluate((heading) => heading.scrollIntoView()),
  );
}

module.exports = [
  createSectionState('units', 'settings.units.title'),
  createSectionState('data', 'backup.title'),
  createSheetState('lab-units', 'settings.units.labs'),
  createSheetState('medical-sources', 'about.sources.title'),
  createSheetState('disclaimer', 'about.disclaimer.title'),
  createSheetState('privacy', 'about.privacy.title'),
  createSettingsState('restore', (app) => pickBackupFile(app, BACKUP_TEXT)),
  createSettingsState('restore-refused', (app) =>
    pickBackupFile(app, BACKUP_TEXT.replace('"doseMcg":125', '"doseMcg":1250')),
  ),
  createSettingsState('delete-all-error', async (app) => {
    const name = app.t('backup.deleteAll.action');
    await app.pressButton(name);
    await app.page.getByRole('textbox').fill('DELE');
    await app.pressButton(name);
  }),
  {
    name: 'restore-new-phone',
    scenario: 'fresh',
    prepareState: (app) => pickBackupFile(app, BACKUP_TEXT),
  },
];
