// A notification response carries no tap time and the system may deliver it again, so its id is
// stored in the same write as the mark.
import { getMonth, updateMonth } from './months';

export function isActionHandled(months, actionId) {
  return Object.values(months).some(({ handledActionIds }) => handledActionIds.includes(actionId));
}

export function recordHandledAction(months, doseDate, actionId) {
  const handledActionIds = [...getMonth(months, doseDate).handledActionIds, actionId];
  return updateMonth(months, doseDate, { handledActionIds });
}
