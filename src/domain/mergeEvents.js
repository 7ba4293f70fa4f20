// Merging is idempotent and independent of order, so a queue may repeat or reorder events.
import { addMinutes } from './dates';
import { getDoseForDate } from './doseChanges';
import { addDoseLog, getDoseEditedAt } from './doseLogs';
import { recordEdit } from './months';
import {
  getSymptomEditedAt,
  getSymptomEditKey,
  getSymptomLog,
  removeSymptomLog,
  upsertSymptomLog,
} from './symptomLogs';

// A watch's clock may run slightly ahead of the phone's.
const CLOCK_SKEW_TOLERANCE_MIN = 1;

function isSuperseded(event, lastEditedAt) {
  return lastEditedAt !== null && event.createdAt <= lastEditedAt;
}

function mergeDoseEvent(months, event, profile) {
  const { id, date, createdAt, utcOffsetMin, source } = event;
  if (isSuperseded(event, getDoseEditedAt(months, date))) return months;
  const doseMcg = getDoseForDate(profile, date);
  const doseLog = { id, date, takenAt: createdAt, utcOffsetMin, doseMcg, source, createdAt };
  return addDoseLog(months, doseLog);
}

// The latest tap on a chip wins.
function mergeSymptomEvent(months, event) {
  const { id, date, symptom, source, createdAt } = event;
  if (isSuperseded(event, getSymptomEditedAt(months, event))) return months;

  const hasLaterLog = isSuperseded(event, getSymptomLog(months, event)?.createdAt ?? null);
  if (event.isLogged) {
    return hasLaterLog
      ? months
      : upsertSymptomLog(months, { id, date, symptom, source, createdAt });
  }
  return hasLaterLog
    ? recordEdit(months, { date, editKey: getSymptomEditKey(event), editedAt: createdAt })
    : removeSymptomLog(months, event, createdAt);
}

/** Returns `state.months` with the valid `events` from widgets, the watch and voice applied. */
export function mergeEvents(state, events, now) {
  const latestValidAt = addMinutes(now, CLOCK_SKEW_TOLERANCE_MIN);
  let { months } = state;
  for (const event of events) {
    const { type, createdAt } = event;
    if (createdAt < state.settings.disclaimerAcceptedAt || createdAt > latestValidAt) continue;
    months =
      type === 'dose' ? mergeDoseEvent(months, event, state) : mergeSymptomEvent(months, event);
  }
  return months;
}
