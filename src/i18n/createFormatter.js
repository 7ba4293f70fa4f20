import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import { getWallClock, splitDuration } from '../domain/dates';
import { getDatePatterns } from './datePatterns';
import { i18n } from '.';

/** Formats values in `locale` for screens, notifications, widgets and the report. */
export function createFormatter(locale) {
  const t = i18n.getFixedT(locale.language);
  const datePatterns = getDatePatterns(locale);

  /** @param {string} style A key of datePatterns.js. */
  function formatDate(date, style = 'long') {
    const day = dayjs(date).locale(locale.language);
    const isOtherYear = day.year() !== new Date().getFullYear();
    return day.format((isOtherYear && datePatterns[`${style}WithYear`]) || datePatterns[style]);
  }

  /** `formatDate` for the start of a line, where Spanish needs a capital. */
  function formatDateTitle(date, style) {
    const text = formatDate(date, style);
    return text[0].toUpperCase() + text.slice(1);
  }

  /** @param {string} time `HH:mm` */
  function formatClockTime(time) {
    if (locale.uses24HourClock) return time;
    const [hour, minute] = time.split(':');
    const messageKey = Number(hour) < 12 ? 'common.time.am' : 'common.time.pm';
    return t(messageKey, { time: `${Number(hour) % 12 || 12}:${minute}` });
  }

  /** Pass an entry's `utcOffsetMin` to show the time where it was made. */
  function formatTime(instant, utcOffsetMin) {
    return formatClockTime(getWallClock(instant, utcOffsetMin).time);
  }

  /** Without `fractionDigits` the value keeps its precision. */
  function formatNumber(value, fractionDigits) {
    const text = fractionDigits === undefined ? String(value) : value.toFixed(fractionDigits);
    return text.replace('.', locale.decimalSeparator);
  }

  function formatDose(doseMcg) {
    return `${formatNumber(doseMcg)} µg`;
  }

  /** "88 µg at 07:02" */
  function formatDoseLog({ doseMcg, takenAt, utcOffsetMin }) {
    const time = formatTime(takenAt, utcOffsetMin);
    return t('common.doseAtTime', { dose: formatDose(doseMcg), time });
  }

  function formatDuration(durationMin) {
    const parts = splitDuration(durationMin);
    if (parts.hours === 0) return t('common.duration.minutes', parts);
    return t(parts.minutes === 0 ? 'common.duration.hours' : 'common.duration.hoursMinutes', parts);
  }

  /** The value with its comparator and without its unit: "<0.01". */
  function formatLabValue({ comparator, value }) {
    return `${comparator ?? ''}${formatNumber(value)}`;
  }

  /** "0.5–2.5", "<34" or ">12"; null when both limits are null. */
  function formatRange(low, high) {
    if (low === null && high === null) return null;
    if (low === null) return `<${formatNumber(high)}`;
    if (high === null) return `>${formatNumber(low)}`;
    return `${formatNumber(low)}–${formatNumber(high)}`;
  }

  return {
    locale,
    t,
    formatDate,
    formatDateTitle,
    formatClockTime,
    formatTime,
    formatNumber,
    formatDose,
    formatDoseLog,
    formatDuration,
    formatLabValue,
    formatRange,
  };
}
