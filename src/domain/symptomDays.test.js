import {
  buildData,
  buildDoseChange,
  buildDoseLog,
  buildSymptomLogs,
  toInstant,
} from '../../test/builders';
import { buildDoseComparison } from './doseComparison';
import {
  buildSymptomRows,
  countObservedDays,
  getDayCount,
  getDaysPerWeek,
  getFrequencyRanges,
  summarizeSymptoms,
} from './symptomDays';

const DOSE_CHANGE = buildDoseChange('2027-03-01', 75, 88);

function buildOnboardingSettings(date) {
  return { disclaimerAcceptedAt: toInstant(`${date}T08:00`) };
}

describe('days a week around a change on 1 Mar', () => {
  function getFatigueValues(options) {
    const data = buildData({ doseChanges: [DOSE_CHANGE], ...options });
    const { before, after } = buildDoseComparison(data, DOSE_CHANGE, '2027-06-30');
    const summaries = [before, after].map(({ range }) => summarizeSymptoms(data, range));
    return buildSymptomRows(summaries, getDaysPerWeek)[0].values;
  }

  test('12 dates in 42 days are 2.0', () => {
    const symptomLogs = buildSymptomLogs('2027-02-16', '2027-02-27', 'fatigue');
    expect(getFatigueValues({ symptomLogs })).toEqual([2, 0]);
  });

  test('6 dates with the next change on 29 Mar are 1.5', () => {
    const symptomLogs = buildSymptomLogs('2027-03-24', '2027-04-02', 'fatigue');
    const doseChanges = [DOSE_CHANGE, buildDoseChange('2027-03-29', 88, 100)];
    expect(getFatigueValues({ symptomLogs, doseChanges })).toEqual([0, 1.5]);
  });

  test('12 dates with tracking from 16 Feb are 6.0', () => {
    const symptomLogs = buildSymptomLogs('2027-02-16', '2027-02-27', 'fatigue');
    const settings = buildOnboardingSettings('2027-02-16');
    expect(getFatigueValues({ symptomLogs, settings })).toEqual([6, 0]);
  });

  test('a window with no observed days is null, not 0', () => {
    const symptomLogs = buildSymptomLogs('2027-03-02', '2027-03-07', 'fatigue');
    const settings = buildOnboardingSettings('2027-03-02');
    expect(getFatigueValues({ symptomLogs, settings })).toEqual([null, 1]);
  });
});

describe('30 against 30 days on 30 Jun', () => {
  const { previous, recent } = getFrequencyRanges('2027-06-30');
  const settings = buildOnboardingSettings('2027-06-01');

  test('the periods are 2–31 May and 1–30 Jun', () => {
    expect(previous).toEqual({ startDate: '2027-05-02', endDate: '2027-05-31' });
    expect(recent).toEqual({ startDate: '2027-06-01', endDate: '2027-06-30' });
  });

  test('tracking from 1 Jun leaves the earlier period with no observed days', () => {
    expect(countObservedDays(buildData({ settings }), previous)).toBe(0);
  });

  test('a backdated dose starts the tracking', () => {
    const data = buildData({ settings, doseLogs: [buildDoseLog('2027-05-22T07:00')] });
    expect(countObservedDays(data, previous)).toBe(10);
  });

  test('rows hold the logged symptoms, most frequent first', () => {
    const data = buildData({
      symptomLogs: [
        ...buildSymptomLogs('2027-05-01', '2027-05-02', 'fatigue'),
        ...buildSymptomLogs('2027-05-31', '2027-06-02', 'cold'),
      ],
    });
    const summaries = [previous, recent].map((range) => summarizeSymptoms(data, range));
    expect(buildSymptomRows(summaries, getDayCount)).toEqual([
      { symptom: 'cold', values: [1, 2] },
      { symptom: 'fatigue', values: [1, 0] },
    ]);
  });
});
