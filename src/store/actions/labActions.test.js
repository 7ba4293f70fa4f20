import { buildData, buildLabResult } from '../../../test/builders';
import { launchStore, relaunchStore } from '../../../test/launchStore';
import { getLatestLabResult } from '../../domain/labResults';

const TSH_FIELDS = { test: 'TSH', value: 3.1, unit: 'mIU/L', date: '2027-01-04' };

function launchWithResults(...labResults) {
  return launchStore({ data: buildData({ labResults }) });
}

test('saveLabResult stores the value in the entered unit', async () => {
  const { actions, services } = await launchStore();
  await actions.saveLabResult({ test: 'FT4', value: 1.234, unit: 'ng/dL', date: '2027-01-04' });
  const { getState } = await relaunchStore(services);
  expect(getState().labResults).toMatchObject([{ test: 'FT4', value: 1.234, unit: 'ng/dL' }]);
});

test('saveLabResult updates the preselected unit of that test only', async () => {
  const { actions, getState } = await launchStore();
  await actions.saveLabResult({ ...TSH_FIELDS, unit: 'mU/L' });
  expect(getState().settings.labUnits).toMatchObject({ TSH: 'mU/L', FT4: 'pmol/L' });
});

test.each([
  ['2027-01-03', 1.9],
  ['2027-01-04', 3.1],
])(
  'after adding 3.1 on %s to 1.9 on 2027-01-04, the latest value is %p',
  async (date, expected) => {
    const { actions, getState } = await launchWithResults(buildLabResult('2027-01-04', 1.9));
    await actions.saveLabResult({ ...TSH_FIELDS, date });
    expect(getLatestLabResult(getState().labResults, 'TSH').value).toBe(expected);
  },
);

test('saveLabResult keeps id and createdAt in an edit', async () => {
  const labResult = buildLabResult('2027-01-04', 1.9);
  const { actions, getState } = await launchWithResults(labResult);
  await actions.saveLabResult({ ...TSH_FIELDS, id: labResult.id });
  expect(getState().labResults).toEqual([{ ...labResult, value: 3.1 }]);
});

test('saveLabResult accepts an unchanged date that is now in the future', async () => {
  const labResult = buildLabResult('2027-01-12', 1.9);
  const { actions, getState } = await launchWithResults(labResult);
  await actions.saveLabResult({ ...labResult, note: 'Fasting' });
  expect(getState().labResults[0].note).toBe('Fasting');
});

test('deleteLabResult removes only that result', async () => {
  const labResults = [buildLabResult('2027-01-04', 1.9), buildLabResult('2027-01-05', 2.2)];
  const { actions, getState } = await launchWithResults(...labResults);
  await actions.deleteLabResult(labResults[1].id);
  expect(getState().labResults).toEqual([labResults[0]]);
});
