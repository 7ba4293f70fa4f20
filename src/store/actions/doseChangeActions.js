import { getCalendarDate } from '../../domain/dates';
import {
  assertValidDoseChange,
  linkDoseChanges,
  removeDoseChange,
  upsertDoseChange,
} from '../../domain/doseChanges';
import { parseEntryDate } from '../../domain/entryInput';
import { correctStartingDoseLogs } from '../../domain/startingDoseLogs';
import { getCurrentInstant } from '../../utils/clock';
import { updateData } from '../updateData';
import { loadAllMonths } from './loadActions';

/** Adds a change, or edits the one with `fields.id`. Existing dose logs keep their amounts. */
export function saveDoseChange(context, fields) {
  return updateData(context, (state) => {
    const today = getCalendarDate(getCurrentInstant());
    const savedChange = state.doseChanges.find(({ id }) => id === fields.id);
    const doseChange = {
      note: savedChange?.note ?? '',
      ...fields,
      id: fields.id ?? context.services.createId(),
      date: parseEntryDate(fields.date, { savedDate: savedChange?.date, today }),
    };
    const nextData = upsertDoseChange(state, doseChange);
    assertValidDoseChange(nextData.doseChanges, doseChange.id);
    return nextData;
  });
}

export function deleteDoseChange(context, id) {
  return updateData(context, (state) => removeDoseChange(state, id));
}

/**
 * Replaces a mistyped starting dose without recording a change.
 * @param {boolean} options.shouldCorrectLogs Also replaces it in the logs that were marked with it.
 */
export async function correctStartingDose(context, { doseMcg, shouldCorrectLogs }) {
  if (shouldCorrectLogs) await loadAllMonths(context);
  return updateData(context, (state) => ({
    ...linkDoseChanges(state, doseMcg),
    months: shouldCorrectLogs
      ? correctStartingDoseLogs(state, doseMcg, getCurrentInstant())
      : state.months,
  }));
}
