import { addDays, addMinutes, getLocalInstant, getUtcOffsetMin, getWallClock } from './dates';

const BEDTIME_DAY_START_HOUR = 4;
const NOON_HOUR = 12;

function getHour(time) {
  return Number(time.slice(0, 2));
}

function getCalendarDateOfTime(doseDate, time, dayStartHour) {
  return getHour(time) < dayStartHour ? addDays(doseDate, 1) : doseDate;
}

export function getDayStartHour(mode) {
  return mode === 'bedtime' ? BEDTIME_DAY_START_HOUR : 0;
}

export function getDoseDate(instant, mode) {
  // Compare the local hour: subtracting 4 h from the instant is wrong on DST transition days.
  const { date, time } = getWallClock(instant);
  return getHour(time) < getDayStartHour(mode) ? addDays(date, -1) : date;
}

/** The instant of local `time` within `doseDate`; in bedtime mode, 00:30 is on the next date. */
export function getInstantOnDoseDate(doseDate, time, mode) {
  return getLocalInstant(getCalendarDateOfTime(doseDate, time, getDayStartHour(mode)), time);
}

export function getScheduledInstant(doseDate, { doseTime, mode }) {
  return getInstantOnDoseDate(doseDate, doseTime, mode);
}

// An entry stays on its side of midnight, even if it was counted late or made in the other mode.
function getDayStartHourOfEntry(doseDate, entryWallClock, mode) {
  if (entryWallClock.date > doseDate) {
    return mode === 'bedtime' ? NOON_HOUR : BEDTIME_DAY_START_HOUR;
  }
  return getHour(entryWallClock.time) < BEDTIME_DAY_START_HOUR ? 0 : getDayStartHour(mode);
}

/**
 * Moves an existing entry to `time`, read in the zone where the entry was made.
 * @param {{ date: string, at: string, utcOffsetMin: number }} entry
 * @returns {{ at: string, utcOffsetMin: number }}
 */
export function resolveEditedTime({ date, at, utcOffsetMin }, time, mode) {
  const wallClock = getWallClock(at, utcOffsetMin);
  if (time === wallClock.time) return { at, utcOffsetMin };

  const dayStartHour = getDayStartHourOfEntry(date, wallClock, mode);
  const calendarDate = getCalendarDateOfTime(date, time, dayStartHour);
  if (utcOffsetMin !== getUtcOffsetMin(at)) {
    return { at: addMinutes(`${calendarDate}T${time}:00.000Z`, -utcOffsetMin), utcOffsetMin };
  }
  const editedAt = getLocalInstant(calendarDate, time);
  return { at: editedAt, utcOffsetMin: getUtcOffsetMin(editedAt) };
}
