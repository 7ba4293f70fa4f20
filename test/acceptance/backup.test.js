import { screen } from '@testing-library/react-native';
import { buildData, buildDoseLog } from '../builders';
import { createTestServices } from '../launchStore';
import { mountApp, openTab, pressButton, renderApp, typeText } from '../renderApp';
import { renderSettings } from '../renderTabs';
import { silenceErrorLog } from '../silenceErrorLog';
import { BACKUP_DATA, BACKUP_TEXT } from '../storedData';

async function pickFile(services, file) {
  services.files.setNextPick(file);
  await pressButton(/^Restore from a backup/);
}

async function pickFileInSettings(file) {
  const app = await renderSettings({
    data: buildData({ doseLogs: [buildDoseLog('2027-01-10T07:00')] }),
  });
  await pickFile(app.services, file);
  return app;
}

beforeEach(silenceErrorLog);

describe('backup', () => {
  test('a free user can save a backup', async () => {
    const { services } = await renderSettings({ data: BACKUP_DATA });
    await pressButton(/^Save a backup/);
    expect(JSON.parse(services.files.sharedFiles[0].text)).toMatchObject(BACKUP_DATA);
  });

  test('a failed share shows an error', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.files, 'shareText').mockRejectedValue(new Error('Simulated full disk'));
    await openTab('Settings');
    await pressButton(/^Save a backup/);
    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t share the file. Try again.');
  });
});

describe('restore', () => {
  test('shows the counts of the file and of the phone', async () => {
    await pickFileInSettings({ text: BACKUP_TEXT });
    for (const text of [
      '5 doses',
      '3 symptom entries',
      '1 meal',
      '5 lab results',
      '2 dose changes',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByText('Now on this phone: 1')).toBeOnTheScreen();
  });

  test('replaces the data once confirmed', async () => {
    const { getState } = await pickFileInSettings({ text: BACKUP_TEXT });
    await pressButton('Replace and restore');
    expect(getState()).toMatchObject(BACKUP_DATA);
  });

  test('changes nothing when the confirmation is closed', async () => {
    const { getState } = await pickFileInSettings({ text: BACKUP_TEXT });
    await pressButton('Close');
    expect(getState().settings.currentDoseMcg).toBe(75);
  });

  test('shows an error when the write fails', async () => {
    const { services } = await pickFileInSettings({ text: BACKUP_TEXT });
    services.storage.failAfterWrites(2);
    await pressButton('Replace and restore');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t restore the backup/);
  });

  test('opens Today from the first screen', async () => {
    const { services } = await renderApp({ data: null });
    await pickFile(services, { text: BACKUP_TEXT });
    await pressButton('Restore');
    expect(screen.getByText('Mark taken')).toBeOnTheScreen();
  });

  test('opens Today from the recovery screen', async () => {
    const services = await createTestServices();
    services.storage.entries.set('levowing:manifest', '{');
    await mountApp(services);
    await pickFile(services, { text: BACKUP_TEXT });
    await pressButton('Replace and restore');
    expect(screen.getByText('Mark taken')).toBeOnTheScreen();
  });

  test.each([
    ['This file is empty', { text: '' }],
    ['cut off or damaged', { text: BACKUP_TEXT.slice(0, 900) }],
    ['isn’t a Levowing backup', { text: '{"medicines":[]}' }],
    ['from a newer version', { text: '{"app":"Levowing","schemaVersion":2}' }],
    ['over 50 MB', { text: BACKUP_TEXT, sizeBytes: 60_000_000 }],
    ['Lab results › Entry 2 › value', { text: BACKUP_TEXT.replace(':4.69', ':-4.69') }],
  ])('rejects a file with the message "%s"', async (message, file) => {
    await pickFileInSettings(file);
    expect(screen.getByText(message, { exact: false })).toBeOnTheScreen();
  });

  test.each([
    ['a valid file', BACKUP_TEXT, /^Restore this backup/],
    ['another invalid file', '{', /cut off or damaged/],
  ])('replaces the error sheet with the result for %s', async (_, text, expectedText) => {
    const { services, getState } = await pickFileInSettings({ text: '' });
    services.files.setNextPick({ text });
    await pressButton('Choose another file');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getState().modals).toHaveLength(1);
  });
});

describe('Delete all data', () => {
  async function openDeleteSheet() {
    const app = await renderSettings({ data: BACKUP_DATA, isPro: true });
    await pressButton('Delete all data');
    return app;
  }

  async function submitConfirmation(text) {
    await typeText('Type DELETE to confirm', text);
    await pressButton('Delete all data');
  }

  test('check 12: typing DELETE empties all lists and keeps Pro active', async () => {
    const { getState } = await openDeleteSheet();
    await submitConfirmation('DELETE');
    const { months, labResults, doseChanges, entitlement } = getState();
    expect([months, labResults, doseChanges]).toEqual([{}, [], []]);
    expect(entitlement).toMatchObject({ pro: true, plan: 'lifetime' });
  });

  test('returns to onboarding with every tab mounted', async () => {
    await renderApp({ data: BACKUP_DATA, isPro: true });
    for (const tabName of ['History', 'Labs', 'Insights', 'Settings']) await openTab(tabName);
    await pressButton('Delete all data');
    await submitConfirmation('Delete ');
    expect(screen.getByRole('button', { name: 'I understand and accept' })).toBeOnTheScreen();
  });

  test('deletes nothing after another word', async () => {
    const { getState } = await openDeleteSheet();
    await submitConfirmation('yes');
    expect(screen.getByText('Nothing was deleted. Type the word DELETE first.')).toBeOnTheScreen();
    expect(getState()).toMatchObject(BACKUP_DATA);
  });

  test('keeps the data and shows an error when the write fails', async () => {
    const { services, getState } = await openDeleteSheet();
    services.storage.failAfterWrites(0);
    await submitConfirmation('DELETE');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t delete your data/);
    expect(getState()).toMatchObject(BACKUP_DATA);
  });

  test('offers a backup first', async () => {
    const { services } = await openDeleteSheet();
    await pressButton('Save a backup first');
    expect(services.files.sharedFiles).toHaveLength(1);
  });
});
