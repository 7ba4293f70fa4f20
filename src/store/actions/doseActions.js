import { assertNotFuture } from '../../domain/assertNotFuture';
import { addDays, getUtcOffsetMin } from '../../domain/dates';
import { getDoseForDate } from '../../domain/doseChanges';
import { getDoseDate, getInstantOnDoseDate, resolveEditedTime } from '../../domain/doseDate';
import { addDoseLog, getDoseLog, removeDoseLog, replaceDoseLog } from '../../domain/doseLogs';
import { isActionHandled, recordHandledAction } from '../../domain/handledActions';
import { getLateDoseTargetDate } from '../../domain/lateDose';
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
    const { months, settings } = state;
    const now = getCurrentInstant();
    const doseLog = getDoseLog(months, date);
    if (!doseLog) {
      const takenAt = getInstantOnDoseDate(date, time, settings.mode);
      assertNotFuture(takenAt, now);
      const fields = { date, takenAt, source: 'app', doseMcg };
      return addDoseLog(months, createDoseLog(context, state, fields));
    }
    const entry = { date, at: doseLog.takenAt, utcOffsetMin: doseLog.utcOffsetMin };
    const { at: takenAt, utcOffsetMin } = resolveEditedTime(entry, time, settings.mode);
    assertNotFuture(takenAt, now);
    const changes = { takenAt, utcOffsetMin, doseMcg: doseMcg ?? doseLog.doseMcg };
    return replaceDoseLog(months, { ...doseLog, ...changes }, now);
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
    const targetDate = getLateDoseTargetDate(state, doseDate);
    if (!targetDate) return state.months;
    const now = getCurrentInstant();
    const movedLog = { ...getDoseLog(state.months, doseDate), date: targetDate };
    return replaceDoseLog(removeDoseLog(state.months, doseDate, now), movedLog, now);
  });
}
