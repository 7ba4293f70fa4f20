function formatTrial(t, { unit, count }) {
  return t(`paywall.trial.${unit}`, { count });
}

/** "7 days free, then yearly" or "Billed every year". */
export function getPlanDescription(t, { id, trial }) {
  if (!trial) return t(`paywall.plans.${id}.text`);
  return t(`paywall.plans.${id}.trialText`, { trial: formatTrial(t, trial) });
}

export function getPurchaseLabel(t, { id, trial }) {
  return trial ? t('paywall.startTrial') : t(`paywall.plans.${id}.purchase`);
}
