// A date is `YYYY-MM-DD`, a time is `HH:mm`, and an instant is a UTC ISO string.
import dayjs from 'dayjs';

export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_DAY = 1440;

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

export function getCalendarDate(instant) {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function getMonthKey(date) {
  return date.slice(0, 7);
}

/** Whether `text` is a valid `YYYY-MM`. */
export function isMonthKey(text) {
  return /^\d{4}-(0[1-9]|1[0-2])$/.test(text);
}

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}

// Date.parse reads a bare date as UTC midnight, where every day has 24 hours.
export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** 0 for equal dates; negative when `endDate` is earlier. */
export function getDayDifference(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function addMinutes(instant, minuteCount) {
  return new Date(Date.parse(instant) + minuteCount * MS_PER_MINUTE).toISOString();
}

export function getMinuteDifference(startAt, endAt) {
  return (Date.parse(endAt) - Date.parse(startAt)) / MS_PER_MINUTE;
}

/** A time skipped by DST moves forward; a repeated time resolves to its first occurrence. */
export function getLocalInstant(date, time) {
  return dayjs(`${date}T${time}`).toISOString();
}

/** Minutes east of UTC in the device's zone at `instant`: 120 for Berlin in summer. */
export function getUtcOffsetMin(instant) {
  // Unary minus would return -0 in UTC.
  return 0 - new Date(instant).getTimezoneOffset();
}

/** The date and time that a clock at `utcOffsetMin` showed at `instant`. */
export function getWallClock(instant, utcOffsetMin = getUtcOffsetMin(instant)) {
  const shiftedInstant = addMinutes(instant, utcOffsetMin);
  return { date: shiftedInstant.slice(0, 10), time: shiftedInstant.slice(11, 16) };
}

/** Splits a duration for display. Up to 60 minutes stay minutes. */
export function splitDuration(durationMin) {
  if (durationMin <= 60) return { hours: 0, minutes: durationMin };
  return { hours: Math.floor(durationMin / 60), minutes: durationMin % 60 };
}
