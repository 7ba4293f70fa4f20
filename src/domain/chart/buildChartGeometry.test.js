import * as fc from 'fast-check';
import { buildDoseChange, buildLabResult } from '../../../test/builders';
import { buildFormatter } from '../../../test/buildFormatter';
import { sortByFields } from '../../utils/sortByFields';
import { addDays } from '../dates';
import { buildChartGeometry } from './buildChartGeometry';

const NO_BAND = { tshLow: null, tshHigh: null };
const TEN_YEARS = { startDate: '2017-07-01', endDate: '2027-06-30' };
const HUNDRED_RESULTS = Array.from({ length: 100 }, (_, index) =>
  buildLabResult(addDays(TEN_YEARS.startDate, index * 36), 1 + (index % 7)),
);
const CLOSE_CHANGES = [
  buildDoseChange('2027-03-01', 75, 88),
  buildDoseChange('2027-03-04', 88, 100),
  buildDoseChange('2027-03-07', 100, 112.5),
];

function buildResults(...values) {
  return values.map((value, index) => buildLabResult(addDays('2027-01-11', index * 40), value));
}

function buildGeometry(options) {
  return buildChartGeometry({
    range: { startDate: '2027-01-01', endDate: '2027-06-30' },
    tshResults: buildResults(9.8, 6.1, 4.6, 1.9),
    doseChanges: [],
    tshBand: { tshLow: 0.5, tshHigh: 2.5 },
    bandText: 'Your band',
    width: 316,
    plotHeight: 156,
    fontSize: 12,
    formatter: buildFormatter(),
    ...options,
  });
}

function listLabelTexts({ labels }, kind) {
  return labels.filter((label) => label.kind === kind).map(({ text }) => text);
}

function isDisjoint(first, second) {
  return (
    Math.min(first.right, second.right) <= Math.max(first.left, second.left) ||
    Math.min(first.bottom, second.bottom) <= Math.max(first.top, second.top)
  );
}

/** The labels that overlap another one or leave the chart by more than a rounding error. */
function listMisplacedLabels({ labels, width, height }) {
  return labels.filter(({ box }, index) => {
    const isVisible = Math.min(box.left, box.top, width - box.right, height - box.bottom) > -0.01;
    return !isVisible || !labels.slice(index + 1).every((other) => isDisjoint(box, other.box));
  });
}

describe('scales', () => {
  test('x is proportional to elapsed days', () => {
    const tshResults = ['2027-03-20', '2027-03-30', '2027-04-29'].map((date) =>
      buildLabResult(date, 2),
    );
    const [first, second, third] = buildGeometry({ tshResults }).points;
    expect((third.x - second.x) / (second.x - first.x)).toBeCloseTo(3, 6);
  });

  test('equal ratios are equal distances on y', () => {
    const [low, middle, high] = buildGeometry({ tshResults: buildResults(0.1, 1, 10) }).points;
    expect(low.y - middle.y).toBeCloseTo(middle.y - high.y);
  });

  test('the band spans its two limits', () => {
    const { band, points } = buildGeometry({ tshResults: buildResults(2.5, 0.5) });
    expect([band.top, band.bottom]).toEqual([points[0].y, points[1].y]);
  });

  test('there is no band when none is set', () => {
    expect(buildGeometry({ tshBand: NO_BAND }).band).toBeNull();
  });

  test('near-equal results are not stretched apart', () => {
    const { points } = buildGeometry({ tshBand: NO_BAND, tshResults: buildResults(2, 2.1) });
    expect(points[0].y - points[1].y).toBeLessThan(5);
  });
});

describe('labels', () => {
  test('the value axis names the band and the powers of ten', () => {
    const geometry = buildGeometry({ tshResults: buildResults(0.005, 300) });
    expect(listLabelTexts(geometry, 'valueTick').join(' ')).toBe('0.01 0.1 0.5 2.5 10 100');
  });

  test('six months are labelled by month', () => {
    expect(listLabelTexts(buildGeometry(), 'timeTick').join(' ')).toBe('Jan Feb Mar Apr May Jun');
  });

  test('ten years are labelled by year', () => {
    const geometry = buildGeometry({ range: TEN_YEARS });
    expect(listLabelTexts(geometry, 'timeTick').join(' ')).toBe('2019 2021 2023 2025 2027');
  });

  test('a result keeps its comparator', () => {
    const tshResults = [buildLabResult('2027-03-01', 0.01, { comparator: '<' })];
    expect(listLabelTexts(buildGeometry({ tshResults }), 'result')).toEqual(['<0.01']);
  });

  test('changes three days apart are all labelled', () => {
    const geometry = buildGeometry({ doseChanges: CLOSE_CHANGES });
    expect(listLabelTexts(geometry, 'dose')).toEqual(['88 µg', '100 µg', '112.5 µg']);
  });

  test.each([
    ['no result and no band', { tshResults: [], tshBand: NO_BAND }],
    [
      'one result on a one-day range',
      { tshResults: buildResults(2), range: { startDate: '2027-01-11', endDate: '2027-01-11' } },
    ],
    ['100 results', { tshResults: HUNDRED_RESULTS, range: TEN_YEARS }],
    ['values from 0.005 to 300', { tshResults: buildResults(300, 0.005, 42, 0.01) }],
    ['changes three days apart', { doseChanges: CLOSE_CHANGES }],
  ])('no label overlaps or is clipped with %s', (_, options) => {
    expect(listMisplacedLabels(buildGeometry(options))).toEqual([]);
  });

  test('no label overlaps or is clipped for any history, width, text size or language', () => {
    const position = fc.double({ min: 0, max: 1, noNaN: true });
    const value = fc.constantFrom(0.005, 0.04, 0.5, 1.25, 2.5, 9.8, 42, 300);
    const chartOptions = fc.record({
      dayCount: fc.oneof(fc.nat(90), fc.nat(4000)),
      results: fc.array(fc.record({ position, value }), { maxLength: 30 }),
      changes: fc.array(fc.record({ position, toMcg: fc.constantFrom(25, 100, 112.5) })),
      tshBand: fc.constantFrom(NO_BAND, { tshLow: 0.5, tshHigh: 2.5 }, { tshLow: 1, tshHigh: 1.1 }),
      width: fc.integer({ min: 246, max: 540 }),
      fontSize: fc.constantFrom(8, 12, 16.8),
      languageTag: fc.constantFrom('en-US', 'de-DE', 'es-ES'),
    });
    const property = fc.property(
      chartOptions,
      ({ dayCount, results, changes, languageTag, ...options }) => {
        const getDate = (fraction) => addDays(TEN_YEARS.startDate, Math.round(fraction * dayCount));
        const addDates = (entries) =>
          sortByFields(
            entries.map((entry) => ({ ...entry, date: getDate(entry.position) })),
            'date',
          );
        const geometry = buildGeometry({
          ...options,
          range: { startDate: getDate(0), endDate: getDate(1) },
          tshResults: addDates(results),
          doseChanges: addDates(changes),
          formatter: buildFormatter(languageTag),
        });
        expect(listMisplacedLabels(geometry)).toEqual([]);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
