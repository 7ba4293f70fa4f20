function formatTrial({ unit, count }, t) {
  return t(`paywall.trial.${unit}`, { count });
}

/** "7 days free, then yearly" or "Billed every year". */
export function getPlanDescription({ id, trial }, t) {
  if (!trial) return t(`paywall.plans.${id}.text`);
  return t(`paywall.plans.${id}.trialText`, { trial: formatTrial(trial, t) });
}

export function getPurchaseLabel({ id, trial }, t) {
  return trial ? t('paywall.startTrial') : t(`paywall.plans.${id}.purchase`);
}
