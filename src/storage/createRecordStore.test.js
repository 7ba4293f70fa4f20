import { createFakeId } from '../../dev/id.fake';
import { createMemoryStorage } from '../../dev/storage.fake';
import { silenceErrorLog } from '../../test/silenceErrorLog';
import { createRecordStore } from './createRecordStore';

const buildRecords = (text) => [
  ['first', text],
  ['second', text],
];

async function openRecordStore(storage) {
  const recordStore = createRecordStore({ storage, createId: createFakeId });
  await recordStore.openRecords();
  return recordStore;
}

async function createFilledStore() {
  const storage = createMemoryStorage();
  const recordStore = await openRecordStore(storage);
  await recordStore.replaceRecords(buildRecords('old'));
  return { storage, recordStore };
}

async function readAfterRelaunch(storage) {
  return (await openRecordStore(storage)).readRecords(['first', 'second']);
}

beforeEach(silenceErrorLog);

describe.each(['writeRecords', 'replaceRecords'])('%s', (methodName) => {
  test.each([0, 1, 2, 3, 4, 5])(
    'is atomic when interrupted after %i writes',
    async (writeCount) => {
      const { storage, recordStore } = await createFilledStore();
      storage.failAfterWrites(writeCount);
      const expectedText = await recordStore[methodName](buildRecords('new')).then(
        () => 'new',
        () => 'old',
      );
      expect(await readAfterRelaunch(storage)).toEqual([expectedText, expectedText]);
    },
  );
});

test.each([0, 1, 2, 3])(
  'a first write interrupted after %i keys leaves no record',
  async (writeCount) => {
    const storage = createMemoryStorage();
    storage.failAfterWrites(writeCount);
    const recordStore = await openRecordStore(storage);
    await expect(recordStore.replaceRecords(buildRecords('new'))).rejects.toThrow('interruption');
    expect(await (await openRecordStore(storage)).openRecords()).toEqual([]);
  },
);

test('an unflushed journal does not override a later write', async () => {
  const { storage, recordStore } = await createFilledStore();
  storage.failAfterWrites(1);
  await recordStore.writeRecords(buildRecords('journal'));
  storage.failAfterWrites(Infinity);
  await (await openRecordStore(storage)).writeRecords([['first', 'later']]);
  expect(await readAfterRelaunch(storage)).toEqual(['later', 'journal']);
});

test('replaceRecords removes the text of the replaced records', async () => {
  const { storage, recordStore } = await createFilledStore();
  await recordStore.replaceRecords([]);
  expect([...storage.entries.keys()]).toEqual(['levowing:manifest']);
});

test('writeRecords rejects a record that Android could not read back', async () => {
  const { recordStore } = await createFilledStore();
  await expect(recordStore.writeRecords([['first', 'µ'.repeat(1_000_000)]])).rejects.toThrow(
    'has 2000000 bytes',
  );
});

describe('when a failed setItem keeps its value, as on iOS', () => {
  function failNextSetItem(storage) {
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
      storage.entries.set(key, text);
      throw new Error('Disk is full');
    });
  }

  test('a failed replacement keeps the old records after the stale ones are removed', async () => {
    const { storage, recordStore } = await createFilledStore();
    failNextSetItem(storage);
    await expect(recordStore.replaceRecords(buildRecords('new'))).rejects.toThrow('Disk is full');
    await recordStore.removeStaleRecords();
    expect(await readAfterRelaunch(storage)).toEqual(['old', 'old']);
  });

  test('a failed journal write does not override a later write', async () => {
    const { storage, recordStore } = await createFilledStore();
    failNextSetItem(storage);
    await expect(recordStore.writeRecords(buildRecords('new'))).rejects.toThrow('Disk is full');
    await recordStore.writeRecords([['first', 'later']]);
    expect(await readAfterRelaunch(storage)).toEqual(['later', 'old']);
  });

  test('a failed write of one record changes nothing', async () => {
    const { storage, recordStore } = await createFilledStore();
    failNextSetItem(storage);
    await expect(recordStore.writeRecords([['first', 'new']])).rejects.toThrow('Disk is full');
    expect(await readAfterRelaunch(storage)).toEqual(['old', 'old']);
  });
});
