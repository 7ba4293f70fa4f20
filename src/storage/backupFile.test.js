import { BACKUP_DATA, BACKUP_TEXT } from '../../test/storedData';
import { readBackup, serializeBackup } from './backupFile';

const INDENTED_TEXT = JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t');

function readBackupText(text, sizeBytes = text.length) {
  return readBackup({ sizeBytes, readText: async () => text });
}

test('serializeBackup writes the header and the data, and no other state', () => {
  const state = { ...BACKUP_DATA, entitlement: { pro: true }, status: 'ready' };
  expect(JSON.parse(serializeBackup(state, '2027-01-11T05:30:00.000Z'))).toEqual({
    app: 'Levowing',
    schemaVersion: 1,
    exportedAt: '2027-01-11T05:30:00.000Z',
    ...BACKUP_DATA,
  });
});

describe('readBackup', () => {
  test.each([
    ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
    ['indentation', INDENTED_TEXT],
    ['CRLF line endings', `${INDENTED_TEXT}\n`.replaceAll('\n', '\r\n')],
    ['an added entitlement', BACKUP_TEXT.replace('{', '{"entitlement":{"pro":true},')],
  ])('returns the same data for a file with %s', async (_, text) => {
    expect((await readBackupText(text)).data).toEqual(BACKUP_DATA);
  });

  test.each([
    ['a file of 0 bytes', '', 'emptyFile'],
    ['a file of whitespace', '\uFEFF\r\n', 'emptyFile'],
    ['a file truncated in its header', BACKUP_TEXT.slice(0, 5), 'invalidJson'],
    ['a file without its last byte', BACKUP_TEXT.slice(0, -1), 'invalidJson'],
    ['a backup with text before it', `// January\n${BACKUP_TEXT}`, 'invalidJson'],
    ['the JSON of another app', '{"schemaVersion":9,"medicines":[]}', 'otherApp'],
    ['a JSON null', 'null', 'otherApp'],
    ['a CSV report', '\uFEFFtype,date\r\ndose,2027-01-11', 'otherApp'],
    ['a PDF report', '%PDF-1.7', 'otherApp'],
    ['a newer version with another layout', '{"app":"Levowing","schemaVersion":2}', 'newerVersion'],
  ])('rejects %s', async (_, text, reason) => {
    await expect(readBackupText(text)).rejects.toMatchObject({ reason });
  });

  test.each([
    ['"schemaVersion":1,', '', ['schemaVersion']],
    ['"22:30"', '"25:30"', ['settings', 'doseTime']],
    ['"value":4.69', '"value":"4,69"', ['labResults', 1, 'value']],
    ['"unit":"ng/dL"', '"unit":"mIU/L"', ['labResults', 3]],
    ['"2026-10-01"', '"2026-02-30"', ['doseChanges', 0, 'date']],
    ['"2026-09":', '"2026-13":', ['months', '2026-13']],
    ['"doseMcg":125', '"doseMcg":1250', ['months', '2027-01', 'doseLogs', 1, 'doseMcg']],
    ['"2027-01-03"', '"2027-02-03"', ['months', '2027-01', 'doseLogs', 0, 'date']],
    ['"2027-01-03"', '"2027-01-10"', ['months', '2027-01', 'doseLogs']],
  ])('reports the path when %s is replaced by %s', async (validText, invalidText, path) => {
    await expect(readBackupText(BACKUP_TEXT.replace(validText, invalidText))).rejects.toMatchObject(
      { reason: 'invalidData', path },
    );
  });

  test('accepts a file of exactly 50 MB', async () => {
    expect((await readBackupText(BACKUP_TEXT, 50_000_000)).data).toEqual(BACKUP_DATA);
  });

  test('rejects a file over 50 MB without reading it', async () => {
    const file = { sizeBytes: 50_000_001, readText: jest.fn() };
    await expect(readBackup(file)).rejects.toMatchObject({ reason: 'fileTooLarge' });
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('rejects a file that cannot be read as text', async () => {
    const file = { sizeBytes: 10, readText: () => Promise.reject(new Error('Unknown encoding')) };
    await expect(readBackup(file)).rejects.toMatchObject({ reason: 'readFailed' });
  });
});
