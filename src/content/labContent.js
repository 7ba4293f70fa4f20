import { getSource } from './getSource';
import labInfo from './labInfo.json';

const COMMON_SOURCE_IDS = ['range-variation', 'biotin-interference'];
const TSH_SOURCE_IDS = ['tsh-retest-dose-change', 'tsh-retest-stable'];

/**
 * The bundled ranges of `test` that have a source, one per unit.
 * @returns {{ typicalLow: number | null, typicalHigh: number, unit: string, sourceId: string }[]}
 */
export function listTypicalRanges(test) {
  const entry = labInfo.find((candidate) => candidate.test === test);
  return [entry, ...entry.alternateRanges].filter(({ sourceId }) => getSource(sourceId));
}

/** The range to show beside results in `unit`, or null. Only the TSH units are interchangeable. */
export function findTypicalRange(test, unit) {
  return listTypicalRanges(test).find((range) => test === 'TSH' || range.unit === unit) ?? null;
}

/** The source ids of the statements about `test`, other than its ranges. */
export function listLabStatementIds(test) {
  const sourceIds = test === 'TSH' ? [...COMMON_SOURCE_IDS, ...TSH_SOURCE_IDS] : COMMON_SOURCE_IDS;
  return sourceIds.filter(getSource);
}
