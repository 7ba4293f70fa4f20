import { buildScenario } from '../../dev/scenarios/loadScenario';
import { createTestServices, launchStore, relaunchStore } from '../../test/launchStore';
import { silenceErrorLog } from '../../test/silenceErrorLog';

function findKey({ entries }, suffix) {
  return [...entries.keys()].find((key) => key.endsWith(suffix));
}

async function launchWithCorruptRecord(keySuffix, getCorruptText) {
  const services = await createTestServices({ data: buildScenario('six-months') });
  const { entries } = services.storage;
  const key = findKey(services.storage, keySuffix);
  const corruptText = getCorruptText(entries.get(key));
  if (corruptText === null) entries.delete(key);
  else entries.set(key, corruptText);
  return relaunchStore(services);
}

beforeEach(silenceErrorLog);

test('an empty storage opens onboarding', async () => {
  expect((await launchStore({ data: null })).getState().status).toBe('onboarding');
});

test('launch reads only the recent months', async () => {
  const { getState } = await launchStore({ data: buildScenario('six-months') });
  expect(Object.keys(getState().months)).toEqual(['2026-12', '2027-01']);
});

describe.each([
  ['a truncated month', 'month:2027-01', (text) => text.slice(0, 40), 'invalidData'],
  [
    'an impossible date',
    'month:2026-12',
    (text) => text.replace('2026-12-31"', '2026-12-32"'),
    'invalidData',
  ],
  ['an unknown mode', 'profile', (text) => text.replace('morning', 'noon'), 'invalidData'],
  ['a missing profile', 'profile', () => null, 'invalidData'],
  ['a missing manifest', 'manifest', () => null, 'invalidData'],
  ['a newer schemaVersion', 'manifest', () => '{"schemaVersion":2}', 'newerVersion'],
])('%s', (_, keySuffix, getCorruptText, recoveryReason) => {
  test('opens recovery', async () => {
    const { getState } = await launchWithCorruptRecord(keySuffix, getCorruptText);
    expect(getState()).toMatchObject({ status: 'recovery', recoveryReason });
  });

  test('blocks every write', async () => {
    const { actions, services } = await launchWithCorruptRecord(keySuffix, getCorruptText);
    await expect(actions.markDoseTaken()).rejects.toThrow('expected ready');
    expect(services.storage.writtenKeys).toEqual([]);
  });
});

test('a corrupt older month opens recovery when it is read', async () => {
  const { actions, getState } = await launchWithCorruptRecord('month:2026-11', () => '{');
  await actions.loadOlderMonths();
  expect(getState().status).toBe('recovery');
});

test('a failed read leaves the scheduled reminders in place', async () => {
  const { services } = await launchStore();
  services.deviceState.setState({ storageFailure: 'read' });
  await relaunchStore(services);
  expect(services.notifier.getScheduledItems()).toHaveLength(51);
});

test('shareRawData shares a corrupt record unchanged', async () => {
  const { actions, services } = await launchWithCorruptRecord('profile', () => '{"settings":');
  await actions.shareRawData();
  const rawData = JSON.parse(services.files.sharedFiles[0].text);
  expect(rawData[findKey(services.storage, 'profile')]).toBe('{"settings":');
});

test('a retry stays in recovery when the storage dropped the key that it failed to read', async () => {
  const { actions, services } = await launchStore({ data: buildScenario('six-months') });
  services.storage.entries.delete(findKey(services.storage, 'month:2026-11'));
  await actions.loadOlderMonths();
  await expect(actions.retryLaunch()).rejects.toThrow('recoveryReason readFailed');
});
