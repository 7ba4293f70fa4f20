import dayjs from 'dayjs';
import { addDays, DAYS_PER_WEEK } from './dates';

export function addMonths(monthKey, monthCount) {
  return dayjs(monthKey).add(monthCount, 'month').format('YYYY-MM');
}

export function getFirstDateOfMonth(monthKey) {
  return `${monthKey}-01`;
}

export function getLastDateOfMonth(monthKey) {
  return `${monthKey}-${dayjs(monthKey).daysInMonth()}`;
}

/**
 * The full weeks that cover a month; the first and last may hold dates of the adjacent months.
 * @param {number} firstWeekday 0 (Sunday) to 6 (Saturday).
 * @returns {string[][]}
 */
export function listCalendarWeeks(monthKey, firstWeekday) {
  const month = dayjs(monthKey);
  const leadingDayCount = (month.day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + month.daysInMonth()) / DAYS_PER_WEEK);
  const startDate = addDays(getFirstDateOfMonth(monthKey), -leadingDayCount);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(startDate, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}
