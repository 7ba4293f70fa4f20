import { scaleUtc } from 'd3-scale';
import { countDays } from '../dateRanges';
import { addDays, getDayOfMonth } from '../dates';
import { createClampedBox, estimateTextSize, hasOverlap } from './boxes';

const MIN_DAY_COUNT = 14;
const INSET_EM = 1.2;
const TICK_SPACING_EM = 3;
const MAX_TICK_COUNT = 10;
const LABEL_OFFSET_EM = 1.2;
const MIN_LABEL_GAP = 3;

/** Maps a `Date` at UTC midnight to x. */
export function createTimeScale(range, { left, right }, fontSize) {
  const paddingDayCount = Math.ceil(Math.max(MIN_DAY_COUNT - countDays(range), 0) / 2);
  const dates = [
    addDays(range.startDate, -paddingDayCount),
    addDays(range.endDate, paddingDayCount),
  ];
  const inset = INSET_EM * fontSize;
  return scaleUtc()
    .domain(dates.map((date) => new Date(date)))
    .range([left + inset, right - inset]);
}

function getYear(date) {
  return date.slice(0, 4);
}

function isYearStart(date) {
  return date.endsWith('-01-01');
}

/** Keeps every `step`th label, counted from `anchorIndex`, with the smallest step that fits. */
function selectSpacedLabels(labels, anchorIndex, step = 1) {
  const selectedLabels = labels.filter((_, index) => (index - anchorIndex) % step === 0);
  const boxes = selectedLabels.map(({ box }) => box);
  return boxes.some((box, index) => hasOverlap(box, boxes.slice(index + 1), MIN_LABEL_GAP))
    ? selectSpacedLabels(labels, anchorIndex, step + 1)
    : selectedLabels;
}

export function buildTimeLabels(timeScale, plot, { range, width, fontSize, formatter }) {
  const tickCount = (plot.right - plot.left) / (TICK_SPACING_EM * fontSize);
  const ticks = timeScale.ticks(Math.min(tickCount, MAX_TICK_COUNT));
  const dates = ticks.map((tick) => tick.toISOString().slice(0, 10));
  const isMonthly = dates.every((date) => getDayOfMonth(date) === 1);
  const isMultiYear = getYear(range.startDate) !== getYear(range.endDate);

  function formatTick(date) {
    if (!isMonthly) return formatter.formatDate(date, 'short');
    return isMultiYear && isYearStart(date)
      ? getYear(date)
      : formatter.formatDate(date, 'shortMonth');
  }

  const labels = dates.map((date, index) => {
    const text = formatTick(date);
    const center = { x: timeScale(ticks[index]), y: plot.bottom + LABEL_OFFSET_EM * fontSize };
    const box = createClampedBox(center, estimateTextSize(text, fontSize), width);
    return { kind: 'timeTick', text, box, tickX: center.x };
  });
  return selectSpacedLabels(labels, Math.max(dates.findLastIndex(isYearStart), 0));
}
