// `doseChanges` is sorted by date, oldest first, with at most one change a date.

/** The change in force on `date`, or null before the first one. */
export function getDoseChangeForDate(doseChanges, date) {
  return doseChanges.findLast((doseChange) => doseChange.date <= date) ?? null;
}

/** The scheduled dose in µg on `date`. A change applies from its own date. */
export function getDoseForDate({ doseChanges, settings }, date) {
  if (doseChanges.length === 0) return settings.currentDoseMcg;
  return getDoseChangeForDate(doseChanges, date)?.toMcg ?? doseChanges[0].fromMcg;
}
