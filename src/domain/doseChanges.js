// `doseChanges` is sorted by date, oldest first, with at most one change a date.
import { sortByFields } from '../utils/sortByFields';
import { ValidationError } from './ValidationError';

/** The change in force on `date`, or null before the first one. */
export function getDoseChangeForDate(doseChanges, date) {
  return doseChanges.findLast((doseChange) => doseChange.date <= date) ?? null;
}

/** The scheduled dose in µg on `date`. A change applies from its own date. */
export function getDoseForDate(data, date) {
  return getDoseChangeForDate(data.doseChanges, date)?.toMcg ?? getStartingDose(data);
}

/** The dose in µg before the first change. */
export function getStartingDose({ doseChanges, settings }) {
  return doseChanges[0]?.fromMcg ?? settings.currentDoseMcg;
}

function listOtherChanges(doseChanges, id) {
  return doseChanges.filter((doseChange) => doseChange.id !== id);
}

/** The change that would precede the change `id` if that were dated `date`, or null. */
export function getPrecedingDoseChange(doseChanges, { id, date }) {
  return listOtherChanges(doseChanges, id).findLast((other) => other.date < date) ?? null;
}

/** Derives each `fromMcg` and `currentDoseMcg`. Returns the next `{ doseChanges, settings }`. */
export function linkDoseChanges({ doseChanges, settings }, startingDoseMcg) {
  return {
    doseChanges: doseChanges.map((doseChange, index) => ({
      ...doseChange,
      fromMcg: doseChanges[index - 1]?.toMcg ?? startingDoseMcg,
    })),
    settings: { ...settings, currentDoseMcg: doseChanges.at(-1)?.toMcg ?? startingDoseMcg },
  };
}

/** `doseChange.fromMcg` is optional, and is read only when the change becomes the earliest. */
export function upsertDoseChange(data, doseChange) {
  const otherChanges = listOtherChanges(data.doseChanges, doseChange.id);
  const doseChanges = sortByFields([...otherChanges, doseChange], 'date');
  const enteredDoseMcg = doseChanges[0] === doseChange ? doseChange.fromMcg : null;
  return linkDoseChanges({ ...data, doseChanges }, enteredDoseMcg ?? getStartingDose(data));
}

export function removeDoseChange(data, id) {
  const doseChanges = listOtherChanges(data.doseChanges, id);
  return linkDoseChanges({ ...data, doseChanges }, getStartingDose(data));
}

/** Validates the change `id` within the list that `upsertDoseChange` returned. */
export function assertValidDoseChange(doseChanges, id) {
  const { date, fromMcg, toMcg, note } = doseChanges.find((doseChange) => doseChange.id === id);
  if (listOtherChanges(doseChanges, id).some((other) => other.date === date)) {
    throw new ValidationError('doseChanges.errors.duplicateDate', { fieldName: 'date' });
  }
  if (fromMcg === toMcg && note === '') {
    throw new ValidationError('doseChanges.errors.noteRequired', { fieldName: 'note' });
  }
}
