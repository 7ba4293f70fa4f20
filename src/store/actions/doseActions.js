import { assertNotFuture } from '../../domain/assertNotFuture';
import { addDays, getUtcOffsetMin } from '../../domain/dates';
import { getDoseForDate } from '../../domain/doseChanges';
import { getDoseDate, getInstantOnDoseDate } from '../../domain/doseDate';
import {
  addDoseLog,
  editDoseLog,
  getDoseLog,
  moveDoseLog,
  removeDoseLog,
} from '../../domain/doseLogs';
import { isActionHandled, recordHandledAction } from '../../domain/handledActions';
import { getLateDoseTargetDate, getPreviousNightDate } from '../../domain/lateDose';
import { getCurrentInstant } from '../../utils/clock';
import { refreshTimeZone } from '../../utils/refreshTimeZone';
import { updateMonths } from '../updateData';
import { ensureLoaded } from './loadActions';
import { checkRatingPrompt } from './ratingActions';

function createDoseLog({ services }, state, { date, takenAt, source, doseMcg }) {
  return {
    id: services.createId(),
    date,
    takenAt,
    utcOffsetMin: getUtcOffsetMin(takenAt),
    doseMcg: doseMcg ?? getDoseForDate(state, date),
    source,
    createdAt: getCurrentInstant(),
  };
}

/**
 * Marks the current dose date. It never toggles.
 * @param {string} [options.actionId] Identifies a notification response, which is applied once.
 * @returns {Promise<{ doseLog: object | null, isNew: boolean }>}
 */
export async function markDoseTaken(context, { source = 'app', actionId } = {}) {
  const takenAt = getCurrentInstant();
  await ensureLoaded(context);
  refreshTimeZone();
  const date = getDoseDate(takenAt, context.getState().settings.mode);

  let isNew = false;
  await updateMonths(context, [date], (state) => {
    if (actionId && isActionHandled(state.months, actionId)) return state.months;
    isNew = !getDoseLog(state.months, date);
    const doseLog = createDoseLog(context, state, { date, takenAt, source });
    const months = addDoseLog(state.months, doseLog);
    return actionId ? recordHandledAction(months, date, actionId) : months;
  });
  // Not awaited: the mark's feedback must not wait for the app store.
  if (isNew) checkRatingPrompt(context);
  return { doseLog: getDoseLog(context.getState().months, date), isNew };
}

/** Backdates a dose on `date`, or edits the existing one. An omitted `doseMcg` is left as it is. */
export function saveDose(context, { date, time, doseMcg }) {
  return updateMonths(context, [date], (state) => {
    const now = getCurrentInstant();
    if (getDoseLog(state.months, date)) return editDoseLog(state, { date, time, doseMcg }, now);

    const takenAt = getInstantOnDoseDate(date, time, state.settings.mode);
    assertNotFuture(takenAt, now);
    const fields = { date, takenAt, source: 'app', doseMcg };
    return addDoseLog(state.months, createDoseLog(context, state, fields));
  });
}

/** "Change time" on Today. A bedtime mark that is changed to last night's time moves to that date. */
export function changeDoseTime(context, { date, time }) {
  return updateMonths(context, [date, addDays(date, -1)], (state) => {
    const now = getCurrentInstant();
    const previousDate = getPreviousNightDate(state, { date, time }, now);
    if (!previousDate) return editDoseLog(state, { date, time }, now);

    const months = moveDoseLog(state.months, { fromDate: date, toDate: previousDate }, now);
    return editDoseLog({ ...state, months }, { date: previousDate, time }, now);
  });
}

export function deleteDose(context, doseDate) {
  return updateMonths(context, [doseDate], ({ months }) =>
    removeDoseLog(months, doseDate, getCurrentInstant()),
  );
}

/** Accepts the late-tablet offer: the mark on `doseDate` counts for the previous date instead. */
export function moveDoseToPreviousDate(context, doseDate) {
  return updateMonths(context, [doseDate, addDays(doseDate, -1)], (state) => {
    const toDate = getLateDoseTargetDate(state, doseDate);
    if (!toDate) return state.months;
    return moveDoseLog(state.months, { fromDate: doseDate, toDate }, getCurrentInstant());
  });
}
