import Papa from 'papaparse';
import { getWallClock } from '../domain/dates';
import { getEntriesInRange } from '../domain/exportRange';
import { sortByFields } from '../utils/sortByFields';

const COLUMNS = [
  'type',
  'date',
  'time',
  'name',
  'comparator',
  'value',
  'unit',
  'previous_value',
  'reference_low',
  'reference_high',
  'note',
  'code',
  'source',
  'calendar_date',
  'utc_offset_min',
];

const DOSE_UNIT = 'µg';
// Without it, Excel reads the file in a legacy encoding and garbles µ.
const BYTE_ORDER_MARK = '\uFEFF';
// papaparse's default pattern misses a formula that contains a newline.
const FORMULA_PATTERN = /^[=+\-@\t\r\n]/;

// `calendar_date` differs from `date` when an entry after midnight counts for the previous date.
function buildTimeColumns(instant, utcOffsetMin) {
  const { date, time } = getWallClock(instant, utcOffsetMin);
  return { time, calendar_date: date, utc_offset_min: utcOffsetMin };
}

function buildDoseChangeRow({ date, fromMcg, toMcg, note }) {
  return {
    type: 'dose_change',
    date,
    value: toMcg,
    unit: DOSE_UNIT,
    previous_value: fromMcg,
    note,
  };
}

function buildMealRow({ date, at, utcOffsetMin }) {
  return { type: 'meal', date, ...buildTimeColumns(at, utcOffsetMin) };
}

function buildDoseRow({ date, takenAt, utcOffsetMin, doseMcg, source }) {
  const timeColumns = buildTimeColumns(takenAt, utcOffsetMin);
  return { type: 'dose', date, value: doseMcg, unit: DOSE_UNIT, source, ...timeColumns };
}

function buildSymptomRows(symptomLogs, t) {
  const names = t('symptoms', { returnObjects: true });
  return symptomLogs.map(({ date, symptom, source }) => ({
    type: 'symptom',
    date,
    name: names[symptom],
    code: symptom,
    source,
  }));
}

function buildLabRow({ date, test, comparator, value, unit, refLow, refHigh, note }, t) {
  return {
    type: 'lab',
    date,
    name: t(`labs.names.${test}`),
    code: test,
    comparator,
    value,
    unit,
    reference_low: refLow,
    reference_high: refHigh,
    note,
  };
}

/** One row per entry in `range`, oldest date first. Only the `name` column is translated. */
export function buildCsv(state, range) {
  const { t } = state.formatter;
  const entries = getEntriesInRange(state, range);
  const rows = [
    ...entries.doseChanges.map(buildDoseChangeRow),
    ...entries.mealMarks.map(buildMealRow),
    ...entries.doseLogs.map(buildDoseRow),
    ...buildSymptomRows(entries.symptomLogs, t),
    ...entries.labResults.map((labResult) => buildLabRow(labResult, t)),
  ];
  const table = { fields: COLUMNS, data: sortByFields(rows, 'date') };
  return (
    BYTE_ORDER_MARK + Papa.unparse(table, { newline: '\r\n', escapeFormulae: FORMULA_PATTERN })
  );
}
