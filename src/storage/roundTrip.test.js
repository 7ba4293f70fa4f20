import * as fc from 'fast-check';
import { createFakeServices } from '../../dev/createFakeServices';
import { buildData } from '../../test/builders';
import { ENTRY_SOURCES } from '../constants/entrySources';
import { LAB_TESTS, LAB_UNITS } from '../constants/labs';
import { SYMPTOM_CODES } from '../constants/symptoms';
import { addDays } from '../domain/dates';
import { sortByFields } from '../utils/sortByFields';
import { readBackup, serializeBackup } from './backupFile';
import { createRepository } from './createRepository';

const RUN_OPTIONS = { seed: 2027, numRuns: 100 };

const entryFields = {
  id: fc.uuid(),
  date: fc.nat(500).map((dayCount) => addDays('2023-12-01', dayCount)),
};
const instant = fc.integer({ min: 0, max: 2e12 }).map((timeMs) => new Date(timeMs).toISOString());
const originFields = { source: fc.constantFrom(...ENTRY_SOURCES), createdAt: instant };
const utcOffsetMin = fc.integer({ min: -720, max: 840 });
const doseMcg = fc.double({ min: 1, max: 500, noNaN: true });
const labValue = fc.double({ min: 1e-6, max: 1e6, noNaN: true });
const note = fc.string({ unit: 'binary' });

function createListArbitrary(fields, selector = ({ id }) => id) {
  return fc.uniqueArray(fc.record({ ...entryFields, ...fields }), { selector });
}

const testAndUnit = fc.constantFrom(
  ...LAB_TESTS.flatMap((test) => LAB_UNITS[test].map((unit) => ({ test, unit }))),
);
const labResults = createListArbitrary({
  testAndUnit,
  comparator: fc.constantFrom(null, '<', '>'),
  value: labValue,
  refLow: fc.option(labValue),
  refHigh: fc.option(labValue),
  note,
  createdAt: instant,
}).map((results) => results.map(({ testAndUnit: fields, ...rest }) => ({ ...fields, ...rest })));
const doseChanges = createListArbitrary(
  { fromMcg: doseMcg, toMcg: doseMcg, note },
  ({ date }) => date,
);

const dataArbitrary = fc
  .record({
    settings: fc.record({
      mode: fc.constantFrom('morning', 'bedtime'),
      gapCoffeeMin: fc.nat(720),
      followUpOn: fc.boolean(),
      lastRatePromptAt: fc.option(instant),
    }),
    doseLogs: createListArbitrary({ takenAt: instant, utcOffsetMin, doseMcg, ...originFields }),
    mealMarks: createListArbitrary({ at: instant, utcOffsetMin }),
    symptomLogs: createListArbitrary({
      symptom: fc.constantFrom(...SYMPTOM_CODES),
      ...originFields,
    }),
    labResults: labResults.map((results) => sortByFields(results, 'date', 'createdAt')),
    doseChanges: doseChanges.map((changes) => sortByFields(changes, 'date')),
  })
  .map(buildData);

test('a new repository reads the data that was stored', async () => {
  const property = fc.asyncProperty(dataArbitrary, async (data) => {
    const services = createFakeServices();
    await createRepository(services).replaceData(data);
    const repository = createRepository(services);
    const { profile, monthKeys } = await repository.readProfile();
    expect({ ...profile, months: await repository.readMonths(monthKeys) }).toEqual(data);
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('readBackup returns the data that was serialized to a UTF-8 file', async () => {
  const property = fc.asyncProperty(dataArbitrary, instant, async (data, exportedAt) => {
    const bytes = Buffer.from(serializeBackup(data, exportedAt));
    const file = { sizeBytes: bytes.length, readText: async () => bytes.toString() };
    expect(await readBackup(file)).toEqual({ exportedAt, data });
  });
  await fc.assert(property, RUN_OPTIONS);
});
