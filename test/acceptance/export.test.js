import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import {
  buildData,
  buildDoseChange,
  buildDoseLog,
  buildLabResult,
  buildMealMark,
  buildSymptomLog,
} from '../builders';
import { pickValue, pressButton, pressControl } from '../renderApp';
import { renderSettings } from '../renderTabs';
import { silenceErrorLog } from '../silenceErrorLog';

const DATA = buildData({
  doseLogs: [buildDoseLog('2027-04-01T07:00'), buildDoseLog('2027-04-02T07:00')],
  mealMarks: [buildMealMark('2027-04-20T19:00')],
  doseChanges: [buildDoseChange('2027-05-03', 75, 88)],
  labResults: [buildLabResult('2027-06-14', 1.93)],
  symptomLogs: [buildSymptomLog('2027-06-30', 'fatigue')],
});

async function openExport(options) {
  const app = await renderSettings({
    now: '2027-06-30T09:00',
    isPro: true,
    data: DATA,
    ...options,
  });
  await pressButton(/^Export/);
  return app.services;
}

async function pickEndDate(date) {
  await pressControl('radio', 'Custom');
  await pressButton(/^To,/);
  await pickValue(date);
}

test('check 11: a CSV of the last 90 days is shared with one row per entry', async () => {
  const { files } = await openExport();
  await pressControl('radio', /^CSV/);
  await pressButton('Share');
  expect(Papa.parse(files.sharedFiles[0].text, { header: true }).data).toMatchObject([
    { type: 'dose', date: '2027-04-02' },
    { type: 'meal', date: '2027-04-20' },
    { type: 'dose_change', date: '2027-05-03' },
    { type: 'lab', date: '2027-06-14' },
    { type: 'symptom', date: '2027-06-30' },
  ]);
});

test('the default export is the PDF report', async () => {
  const { files } = await openExport();
  await pressButton('Share');
  expect(files.sharedFiles[0].html).toContain('1.93');
});

test('the Export row opens the Paywall for a free user', async () => {
  await openExport({ isPro: false });
  expect(screen.getByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
});

test.each([
  ['30 days', '2 entries'],
  ['All', '6 entries'],
])('the range %s shows %s', async (rangeName, expected) => {
  await openExport();
  await pressControl('radio', rangeName);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a custom range is exported', async () => {
  const { files } = await openExport();
  await pickEndDate('2027-04-30');
  await pressButton('Share');
  expect(files.sharedFiles[0].fileName).toBe('Levowing report 2027-04-02 to 2027-04-30.pdf');
});

test('a reversed custom range shows a field error', async () => {
  await openExport();
  await pickEndDate('2027-03-01');
  expect(screen.getByRole('alert')).toHaveTextContent('The last day can’t be before the first.');
});

test('an invalid custom range does not block a preset', async () => {
  const { files } = await openExport();
  await pickEndDate('2027-03-01');
  await pressControl('radio', '30 days');
  await pressButton('Share');
  expect(files.sharedFiles).toHaveLength(1);
});

test('an empty range cannot be shared', async () => {
  await openExport({ data: buildData() });
  expect(screen.getByText('Nothing logged on these dates')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('progress is shown while the file is prepared', async () => {
  const { files } = await openExport();
  files.sharePdf = () => new Promise(() => {});
  await pressButton('Share');
  expect(screen.getByRole('button', { name: 'Preparing your file…' })).toBeBusy();
});

test('a failure shows an error toast', async () => {
  silenceErrorLog();
  const { files } = await openExport();
  files.sharePdf = () => Promise.reject(new Error('Simulated print failure'));
  await pressButton('Share');
  expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t share the file. Try again.');
});
