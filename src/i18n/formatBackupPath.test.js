import { buildFormatter } from '../../test/buildFormatter';
import { formatBackupPath } from './formatBackupPath';

test.each([
  [['months', '2026-03', 'doseLogs', 3, 'doseMcg'], 'March 2026 › Doses › Entry 4 › doseMcg'],
  [['labResults', 0], 'Lab results › Entry 1'],
  [['settings', 'labUnits', 'FT4'], 'Settings › labUnits › FT4'],
  [['months', '2026-13'], '2026-13'],
  [['months'], 'months'],
])('formatBackupPath formats %j as %s', (path, expected) => {
  expect(formatBackupPath(path, buildFormatter())).toBe(expected);
});
