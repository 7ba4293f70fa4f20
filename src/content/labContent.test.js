import { findTypicalRange, listLabStatementIds } from './labContent';

jest.mock('./sources.json', () =>
  jest
    .requireActual('./sources.json')
    .filter(({ id }) => !['tpo-range', 'range-variation'].includes(id)),
);

test.each([
  ['FT4', 'pmol/L', 'ft4-range'],
  ['FT4', 'ng/dL', 'ft4-range-us'],
  ['TSH', 'mU/L', 'tsh-range'],
])('findTypicalRange for %s in %s returns %s', (labTest, unit, sourceId) => {
  expect(findTypicalRange(labTest, unit).sourceId).toBe(sourceId);
});

test('findTypicalRange returns null for a unit without a bundled range', () => {
  expect(findTypicalRange('FT4', 'ng/L')).toBeNull();
});

test('findTypicalRange returns null when the source is missing', () => {
  expect(findTypicalRange('TPO', 'IU/mL')).toBeNull();
});

test('listLabStatementIds omits a statement whose source is missing', () => {
  expect(listLabStatementIds('FT3')).toEqual(['biotin-interference']);
});
