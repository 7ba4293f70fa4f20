import { filterByRange, getEarliestDate, getRangeEndingOn } from './dateRanges';
import { parseEntryDate } from './entryInput';
import { getHistoryEndDate, getHistoryStartDate } from './history';
import { listEntries } from './months';
import { ValidationError } from './ValidationError';

const PRESET_DAY_COUNTS = { last30Days: 30, last90Days: 90, lastYear: 365 };

export const RANGE_PRESETS = [...Object.keys(PRESET_DAY_COUNTS), 'all', 'custom'];

function getFullRange(data, today) {
  // A lab result or a dose change can predate the daily entries.
  const startDate = getEarliestDate(
    getHistoryStartDate(data),
    data.labResults[0]?.date,
    data.doseChanges[0]?.date,
  );
  return { startDate, endDate: getHistoryEndDate(data, today) };
}

/** @param {'last30Days' | 'last90Days' | 'lastYear'} preset */
export function getRecentRange(preset, today) {
  return getRangeEndingOn(today, PRESET_DAY_COUNTS[preset]);
}

/**
 * The inclusive range of `preset`. Only `custom` reads `startDate` and `endDate`, and `all` needs
 * every month loaded.
 */
export function getExportRange(data, { preset, startDate, endDate }, today) {
  if (preset === 'custom') return { startDate, endDate };
  return preset === 'all' ? getFullRange(data, today) : getRecentRange(preset, today);
}

/** The field parsers of a custom range; see parseFields.js. */
export function createRangeParsers(today) {
  const parsePastDate = (date) => parseEntryDate(date, { today });

  function parseEndDate(endDate, { parsedValues: { startDate } }) {
    if (startDate && endDate < startDate) throw new ValidationError('exportForm.errors.dateOrder');
    return parsePastDate(endDate);
  }

  const parseIfCustom = (parseDate) => (date, options) =>
    options.inputValues.preset === 'custom' ? parseDate(date, options) : date;

  return { startDate: parseIfCustom(parsePastDate), endDate: parseIfCustom(parseEndDate) };
}

/** Each kind of entry within `range`, oldest first. */
export function getEntriesInRange({ months, labResults, doseChanges }, range) {
  return {
    doseChanges: filterByRange(doseChanges, range),
    mealMarks: listEntries(months, 'mealMarks', range),
    doseLogs: listEntries(months, 'doseLogs', range),
    symptomLogs: listEntries(months, 'symptomLogs', range),
    labResults: filterByRange(labResults, range),
  };
}

export function countEntriesInRange(data, range) {
  const entryLists = Object.values(getEntriesInRange(data, range));
  return entryLists.reduce((entryCount, entries) => entryCount + entries.length, 0);
}
