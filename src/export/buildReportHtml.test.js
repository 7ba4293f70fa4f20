import { buildYears } from '../../dev/scenarios';
import {
  BEDTIME_SETTINGS,
  buildData,
  buildDoseChange,
  buildDoseLog,
  buildLabResult,
  buildMealMark,
  buildSymptomLogs,
  listDates,
  toInstant,
} from '../../test/builders';
import { buildFormatter } from '../../test/buildFormatter';
import { buildReportHtml } from './buildReportHtml';

const LAST_90_DAYS = { startDate: '2027-04-02', endDate: '2027-06-30' };
const TEN_YEARS = { startDate: '2017-07-01', endDate: '2027-06-30' };
const PATIENT = buildData({
  settings: { tshLow: 0.5, tshHigh: 2.5 },
  doseLogs: listDates('2027-03-01', '2027-06-24').map((date) => buildDoseLog(`${date}T07:05`)),
  symptomLogs: buildSymptomLogs('2027-04-10', '2027-04-21', 'cold'),
  labResults: [
    buildLabResult('2027-01-05', 9.87),
    buildLabResult('2027-05-03', 6.2),
    buildLabResult('2027-06-14', 2.1, { refLow: 0.27, refHigh: 4.2 }),
  ],
  doseChanges: [buildDoseChange('2027-05-03', 75, 88)],
});

function buildReport(data, { range = LAST_90_DAYS, languageTag } = {}) {
  const state = { ...data, formatter: buildFormatter(languageTag) };
  return buildReportHtml(state, range, toInstant('2027-06-30T09:00'));
}

/** The text of page one and of the pages after it, without tags. */
function buildReportText(data, options) {
  const [summary, details] = buildReport(data, options)
    .split('<body>')[1]
    .split('</footer>')
    .map((markup) => markup.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' '));
  return { summary, details };
}

describe('page one', () => {
  test.each([
    ['the range and who entered the data', '2 April 2027 – 30 June 2027 Entered by the patient'],
    ['the current dose and its start', 'Current dose 88 µg Since 3 May 2027'],
    ['the timing', '07:00 Morning Gap to breakfast: 30 min Gap to coffee: 60 min'],
    ['the band', 'TSH target band 0.5–2.5 mIU/L'],
    ['a result with its range, dose and days on it', '14 Jun 2027 TSH 2.1 mIU/L 0.27–4.2 88 µg 42'],
    ['the old dose for a result on a change date', '3 May 2027 TSH 6.2 mIU/L – 75 µg –'],
    ['the chart', 'TSH trend'],
    ['the marked days', 'Dose marked on 84 of 90 days'],
    ['that an unmarked today is still open', 'of 90 days Includes today, not marked yet'],
    ['the symptom days', 'Out of 90 days Feeling cold 12'],
  ])('states %s', (_, expectedText) => {
    expect(buildReportText(PATIENT).summary).toContain(expectedText);
  });

  test('counts marked days from the start of tracking', () => {
    const data = buildData({
      settings: { disclaimerAcceptedAt: toInstant('2027-06-21T06:00') },
      doseLogs: [buildDoseLog('2027-06-21T07:00')],
    });
    expect(buildReportText(data).summary).toContain(
      'Dose marked on 1 of 10 days Tracking began 21 Jun 2027',
    );
  });

  test('states the other amount of an alternating dose', () => {
    const doseLogs = listDates('2027-06-01', '2027-06-04').map((date, index) =>
      buildDoseLog(`${date}T07:00`, { doseMcg: index % 2 === 0 ? 75 : 88 }),
    );
    expect(buildReportText(buildData({ doseLogs })).summary).toContain('Marked as 88 µg on 2 days');
  });

  test('does not state amounts up to the latest change as alternating', () => {
    const data = buildData({
      doseLogs: [buildDoseLog('2027-05-02T07:00'), buildDoseLog('2027-05-03T07:00')],
      doseChanges: [buildDoseChange('2027-05-03', 75, 88)],
    });
    expect(buildReportText(data).summary).not.toContain('Marked as');
  });

  test('says when there is no band and no result', () => {
    expect(buildReportText(buildData()).summary).toMatch(
      /No band set.*No lab results in this period/,
    );
  });

  test('continues a long lab table on later pages without dividing a date', () => {
    const data = { ...buildYears('2027-06-30', 10), months: {} };
    const { summary, details } = buildReportText(data, { range: TEN_YEARS });
    const countRows = (text) => text.match(/ (0\.27–4\.2|12–22|3\.1–6\.8|&lt;34) /g).length;
    expect([countRows(summary), countRows(details)]).toEqual([8, 112]);
  });
});

describe('later pages', () => {
  test.each([
    ['the before window', '42 days before · 23 Mar 2027 – 3 May 2027 6.2 TSH · 3 May 2027'],
    ['the after window', '42 days after · 4 May 2027 – 14 Jun 2027 2.1 TSH · 14 Jun 2027'],
    ['symptoms on both sides', 'Days a week Feeling cold 2.0 Days a week Feeling cold 0.0'],
    ['a marked day', '21 Apr 2027 75 µg at 07:05 Feeling cold'],
    ['an unmarked day', '25 Jun 2027 Not marked'],
    ['an unmarked today as pending', '30 Jun 2027 Not marked yet'],
    ['a change and a result on their day', 'Dose change 75 → 88 µg TSH 6.2 mIU/L'],
  ])('list %s', (_, expectedText) => {
    expect(buildReportText(PATIENT).details).toContain(expectedText);
  });

  test('list a meal on its dose date', () => {
    const data = buildData({
      settings: BEDTIME_SETTINGS,
      mealMarks: [buildMealMark('2027-06-01T19:30')],
    });
    expect(buildReportText(data).details).toContain('1 Jun 2027 Not marked Meal at 19:30');
  });

  test('do not call a day before tracking began unmarked', () => {
    const data = buildData({ labResults: [buildLabResult('2026-12-01', 6.2)] });
    const range = { startDate: '2026-11-01', endDate: '2026-12-31' };
    expect(buildReportText(data, { range }).details).toContain(
      'December 2026 1 Dec 2026 – TSH 6.2',
    );
  });
});

test('a result outside the range is omitted', () => {
  expect(Object.values(buildReportText(PATIENT)).join()).not.toContain('9.87');
});

test('the note "TSH <0.01 & tired" prints literally', () => {
  const labResults = [buildLabResult('2027-06-14', 2.1, { note: 'TSH <0.01 & tired' })];
  expect(buildReport(buildData({ labResults }))).toContain('TSH &lt;0.01 &amp; tired');
});

test('markup in a note creates no element', () => {
  const note = '<img src="x">';
  const data = buildData({
    labResults: [buildLabResult('2027-06-14', 2.1, { note })],
    doseChanges: [buildDoseChange('2027-05-03', 75, 88, note)],
  });
  expect(buildReport(data)).not.toContain('<img');
});

test('the document references no external resource', () => {
  expect(buildReport(PATIENT)).not.toMatch(/https?:|src=|href=|url\(|@import/);
});

test('a German report has German text, dates and decimals', () => {
  const { summary } = buildReportText(PATIENT, { languageTag: 'de-DE' });
  expect(summary).toContain('Letzter TSH-Wert im Zeitraum: 2,1 am 14. Juni 2027');
});
