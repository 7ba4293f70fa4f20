import { isMonthKey } from '../domain/dates';

/**
 * Describes a DataFormatError's `path`: "March 2026 › Doses › Entry 4 › doseMcg". Field names stay
 * as they are in the file, so that they can be found there.
 */
export function formatBackupPath(path, { t, formatDateTitle }) {
  function formatSegment(key) {
    if (typeof key === 'number') return t('backup.error.entry', { position: key + 1 });
    if (isMonthKey(key)) return formatDateTitle(key, 'monthWithYear');
    return t('backup.sections', { returnObjects: true })[key] ?? key;
  }

  const isInsideMonth = path[0] === 'months' && path.length > 1;
  return (isInsideMonth ? path.slice(1) : path).map(formatSegment).join(' › ');
}
