import { getCalendarDate } from '../../domain/dates';
import { parseEntryDate } from '../../domain/entryInput';
import { removeLabResult, upsertLabResult } from '../../domain/labResults';
import { getCurrentInstant } from '../../utils/clock';
import { updateData } from '../updateData';

const OPTIONAL_FIELD_DEFAULTS = { comparator: null, refLow: null, refHigh: null, note: '' };

/** Adds a result, or edits the one with `fields.id`. Its unit becomes the test's preselected unit. */
export function saveLabResult(context, fields) {
  return updateData(context, ({ labResults, settings }) => {
    const now = getCurrentInstant();
    const today = getCalendarDate(now);
    const savedResult = labResults.find(({ id }) => id === fields.id);
    const labResult = {
      ...(savedResult ?? { ...OPTIONAL_FIELD_DEFAULTS, createdAt: now }),
      ...fields,
      id: fields.id ?? context.services.createId(),
      date: parseEntryDate(fields.date, { savedDate: savedResult?.date, today }),
    };
    const labUnits = { ...settings.labUnits, [labResult.test]: labResult.unit };
    return {
      labResults: upsertLabResult(labResults, labResult),
      settings: { ...settings, labUnits },
    };
  });
}

export function deleteLabResult(context, id) {
  return updateData(context, ({ labResults }) => ({ labResults: removeLabResult(labResults, id) }));
}
