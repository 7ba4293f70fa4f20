// The fixtures are what version 1 left on users' phones. Never edit them: when a schema change
// fails these tests, add a migration.
import { createFakeServices } from '../../dev/createFakeServices';
import { createMemoryStorage } from '../../dev/storage.fake';
import storedEntries from '../../test/fixtures/storage-v1.json';
import { relaunchStore } from '../../test/launchStore';
import { silenceErrorLog } from '../../test/silenceErrorLog';
import { BACKUP_DATA, BACKUP_TEXT, readDataAfterRelaunch } from '../../test/storedData';
import { readBackup } from './backupFile';

function createVersion1Services() {
  return createFakeServices({ storage: createMemoryStorage(Object.entries(storedEntries)) });
}

test('version 1 storage opens with every field, its unflushed journal included', async () => {
  expect(await readDataAfterRelaunch(createVersion1Services())).toEqual(BACKUP_DATA);
});

test('the version 1 entitlement cache opens offline', async () => {
  silenceErrorLog();
  const services = createVersion1Services();
  services.billing.getEntitlement = () => Promise.reject(new Error('Simulated network failure'));
  const { actions, getState } = await relaunchStore(services);
  await actions.refreshEntitlement();
  expect(getState().entitlement).toEqual({
    pro: true,
    plan: 'yearly',
    expiresAt: '2027-09-14T05:20:00.000Z',
    checkedAt: '2027-01-10T17:00:00.000Z',
  });
});

test('a version 1 backup file opens with every field', async () => {
  const file = { sizeBytes: BACKUP_TEXT.length, readText: async () => BACKUP_TEXT };
  expect(await readBackup(file)).toEqual({
    exportedAt: '2027-01-11T05:15:00.000Z',
    data: BACKUP_DATA,
  });
});
