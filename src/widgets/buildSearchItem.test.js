import { buildFormatter } from '../../test/buildFormatter';
import labCatalog from '../content/labInfo.json';
import { buildSearchItem } from './buildSearchItem';

const [TSH_INFO, FT4_INFO, , TPO_INFO] = labCatalog;

test('an item has the name, typical range and source of its lab', () => {
  expect(buildSearchItem(TSH_INFO, buildFormatter())).toEqual({
    id: 'TSH',
    title: 'TSH · Thyroid-stimulating hormone',
    description: 'Typical range 0.3–4.2 mIU/L · Mayo Clinic Laboratories',
    keywords: ['TSH', 'thyrotropin'],
  });
});

test('the title does not repeat a short name that the full name contains', () => {
  expect(buildSearchItem(FT4_INFO, buildFormatter()).title).toBe('Free T4');
});

test('a range without a lower limit shows the upper one', () => {
  expect(buildSearchItem(TPO_INFO, buildFormatter()).description).toContain('<9 IU/mL');
});

test('the range uses the decimal separator of the locale', () => {
  expect(buildSearchItem(TSH_INFO, buildFormatter('de-DE')).description).toContain('0,3–4,2');
});

test('a missing source hides the range', () => {
  const labInfo = { ...TSH_INFO, sourceId: 'removed' };

  expect(buildSearchItem(labInfo, buildFormatter()).description).toBe('');
});
