import Papa from 'papaparse';
import {
  buildData,
  buildDoseChange,
  buildDoseLog,
  buildLabResult,
  buildMealMark,
  buildSymptomLog,
} from '../../test/builders';
import { buildFormatter } from '../../test/buildFormatter';
import { buildCsv } from './buildCsv';

const RANGE = { startDate: '2027-01-01', endDate: '2027-06-30' };

function buildText(entries, languageTag) {
  return buildCsv({ ...buildData(entries), formatter: buildFormatter(languageTag) }, RANGE);
}

function buildRows(entries, languageTag) {
  return Papa.parse(buildText(entries, languageTag), { header: true }).data;
}

function roundTripNote(note) {
  return buildRows({ labResults: [buildLabResult('2027-03-01', 2, { note })] }).map(
    (row) => row.note,
  );
}

test('writes a byte order mark, a header and CRLF line endings', () => {
  expect(buildText({ doseLogs: [buildDoseLog('2027-01-11T07:02')] })).toBe(
    '\uFEFFtype,date,time,name,comparator,value,unit,previous_value,reference_low,reference_high,' +
      'note,code,source,calendar_date,utc_offset_min\r\n' +
      'dose,2027-01-11,07:02,,,75,µg,,,,,,app,2027-01-11,60',
  );
});

test('writes one row per entry in date order', () => {
  const rows = buildRows({
    doseLogs: [buildDoseLog('2027-02-01T07:00')],
    mealMarks: [buildMealMark('2027-05-01T19:15')],
    symptomLogs: [buildSymptomLog('2027-01-05', 'brain_fog')],
    labResults: [buildLabResult('2027-03-01', 0.01, { comparator: '<', refLow: 0, refHigh: 4.2 })],
    doseChanges: [buildDoseChange('2027-04-01', 75, 88)],
  });
  expect(rows).toMatchObject([
    { type: 'symptom', date: '2027-01-05', name: 'Brain fog', code: 'brain_fog' },
    { type: 'dose', date: '2027-02-01', time: '07:00', value: '75', unit: 'µg' },
    { type: 'lab', comparator: '<', value: '0.01', reference_low: '0', reference_high: '4.2' },
    { type: 'dose_change', date: '2027-04-01', previous_value: '75', value: '88', unit: 'µg' },
    { type: 'meal', date: '2027-05-01', time: '19:15' },
  ]);
});

test('uses a decimal point in German', () => {
  const doseLogs = [buildDoseLog('2027-01-11T07:00', { doseMcg: 112.5 })];
  expect(buildRows({ doseLogs }, 'de-DE')[0].value).toBe('112.5');
});

test('writes the time of the zone where the dose was taken', () => {
  const doseLogs = [buildDoseLog('2027-06-10T16:00', { utcOffsetMin: -420 })];
  expect(buildRows({ doseLogs })[0]).toMatchObject({ time: '07:00', utc_offset_min: '-420' });
});

test('writes both dates of a bedtime dose taken after midnight', () => {
  const doseLogs = [buildDoseLog('2027-01-12T00:30', { date: '2027-01-11' })];
  expect(buildRows({ doseLogs })[0]).toMatchObject({
    date: '2027-01-11',
    calendar_date: '2027-01-12',
  });
});

test.each(['tired, cold', 'brand "A"', 'line 1\nline 2', 'line 1\r\nline 2', '88 µg'])(
  'preserves the note %j',
  (note) => {
    expect(roundTripNote(note)).toEqual([note]);
  },
);

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nline 2'])(
  'prefixes the formula %j with an apostrophe',
  (note) => {
    expect(roundTripNote(note)).toEqual([`'${note}`]);
  },
);
