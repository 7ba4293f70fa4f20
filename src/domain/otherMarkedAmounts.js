import { listEntries } from './months';

/**
 * The amounts other than the current dose that were marked in `range` after the latest change,
 * as when a dose alternates. A log on the change's own date may still hold the old amount.
 * @returns {{ amountsMcg: number[], dayCount: number }} `amountsMcg` is unique and ascending.
 */
export function getOtherMarkedAmounts({ months, doseChanges, settings }, range) {
  const latestChange = doseChanges.at(-1);
  const amountsMcg = listEntries(months, 'doseLogs', range)
    .filter(({ date }) => !latestChange || date > latestChange.date)
    .map(({ doseMcg }) => doseMcg)
    .filter((doseMcg) => doseMcg !== settings.currentDoseMcg);
  return {
    amountsMcg: [...new Set(amountsMcg)].sort((left, right) => left - right),
    dayCount: amountsMcg.length,
  };
}
