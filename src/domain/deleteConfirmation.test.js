import { parseDeleteConfirmation } from './deleteConfirmation';

test.each(['DELETE', 'DELETE ', 'Delete', ' delete'])(
  'parseDeleteConfirmation accepts %j',
  (text) => {
    expect(parseDeleteConfirmation(text)).toBe('DELETE');
  },
);

test.each(['', 'DELET', 'DELETED', 'DE LETE'])('parseDeleteConfirmation rejects %j', (text) => {
  expect(() => parseDeleteConfirmation(text)).toThrow('backup.deleteAll.mismatch');
});
