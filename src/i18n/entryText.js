/** "TSH 1.9 mIU/L" */
export function formatLabResult(labResult, { t, formatLabValue }) {
  return `${t(`labs.names.${labResult.test}`)} ${formatLabValue(labResult)} ${labResult.unit}`;
}

/** "Dose change: 75 to 88 µg" */
export function formatDoseChange({ fromMcg, toMcg }, { t, formatDose, formatNumber }) {
  const messageKey =
    fromMcg === toMcg ? 'history.doseChange.sameAmount' : 'history.doseChange.newAmount';
  return t(messageKey, { from: formatNumber(fromMcg), to: formatDose(toMcg) });
}

export function formatMealMark({ at, utcOffsetMin }, { t, formatTime }) {
  return t('today.meal.ateAt', { time: formatTime(at, utcOffsetMin) });
}
