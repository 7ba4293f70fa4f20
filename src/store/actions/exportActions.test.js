import { createFakeLocale } from '../../../dev/locale.fake';
import { buildData, buildDoseLog } from '../../../test/builders';
import { launchStore } from '../../../test/launchStore';

const DOSE_DATES = ['2027-01-05', '2027-03-05', '2027-05-05', '2027-06-05'];

async function shareFile(exportOptions, launchOptions) {
  const { actions, services } = await launchStore({
    now: '2027-06-30T09:00',
    isPro: true,
    data: buildData({ doseLogs: DOSE_DATES.map((date) => buildDoseLog(`${date}T07:00`)) }),
    ...launchOptions,
  });
  await actions.shareExport({ preset: 'last90Days', ...exportOptions });
  return services.files.sharedFiles[0];
}

test.each(['pdf', 'csv'])('rejects a %s export without Pro', async (format) => {
  await expect(shareFile({ format }, { isPro: false })).rejects.toThrow('proRequired');
});

test('rejects a range without entries', async () => {
  const options = {
    format: 'csv',
    preset: 'custom',
    startDate: '2027-02-01',
    endDate: '2027-02-28',
  };
  await expect(shareFile(options)).rejects.toThrow('exportForm.empty.title');
});

test('includes months that launch did not load', async () => {
  const { text } = await shareFile({ format: 'csv', preset: 'all' });
  expect(text).toContain('dose,2027-01-05');
});

test.each([
  ['pdf', 'Levowing report 2027-04-02 to 2027-06-30.pdf'],
  ['csv', 'Levowing log 2027-04-02 to 2027-06-30.csv'],
])('names the %s file %s', async (format, expected) => {
  expect((await shareFile({ format })).fileName).toBe(expected);
});

test.each([
  ['en-US', 'Letter'],
  ['en-CA', 'Letter'],
  ['es-MX', 'Letter'],
  ['es-ES', 'A4'],
  ['en', 'A4'],
])('the page size for %s is %s', async (languageTag, expected) => {
  const { pageSize } = await shareFile(
    { format: 'pdf' },
    { locale: createFakeLocale(languageTag) },
  );
  expect(pageSize).toBe(expected);
});
