import {
  BEDTIME_SETTINGS,
  buildData,
  buildDoseLog,
  buildLabResult,
  buildMealMark,
  buildSymptomLog,
  toInstant,
} from '../../test/builders';
import { buildFormatter } from '../../test/buildFormatter';
import { removeDoseLog } from '../domain/doseLogs';
import { removeSymptomLog } from '../domain/symptomLogs';
import { EMPTY_DATA } from '../store/initialState';
import { buildSnapshot } from './buildSnapshot';

const BAND = { tshLow: 0.5, tshHigh: 2.5 };

function buildTestSnapshot(data, languageTag) {
  const state = { status: 'ready', formatter: buildFormatter(languageTag), ...data };
  return buildSnapshot(state, toInstant('2027-01-11T07:40'));
}

test('without stored data the snapshot holds nothing personal', () => {
  expect(buildTestSnapshot({ ...EMPTY_DATA, status: 'onboarding' })).toMatchObject({
    isSetUp: false,
    setUpAt: null,
    doseText: '',
    latestDose: null,
    latestMeal: null,
    tsh: null,
  });
});

test('setUpAt is the acceptance of the disclaimer', () => {
  expect(buildTestSnapshot(buildData()).setUpAt).toBe('2026-12-31T23:00:00.000Z');
});

test('text and decimals follow the locale', () => {
  const data = buildData({ settings: { currentDoseMcg: 112.5 } });

  expect(buildTestSnapshot(data, 'de-DE')).toMatchObject({
    doseText: '112,5',
    labels: { today: 'Heute' },
  });
});

describe('dose', () => {
  test('the latest dose keeps its own date and amount', () => {
    const data = buildData({ doseLogs: [buildDoseLog('2027-01-10T07:02', { doseMcg: 88 })] });

    expect(buildTestSnapshot(data).latestDose).toEqual({
      date: '2027-01-10',
      takenAt: '2027-01-10T06:02:00.000Z',
      timeText: '07:02',
      doseText: '88',
    });
  });

  test.each([
    ['today', '2027-01-11', { '2027-01-11': '2027-01-11T06:10:00.000Z' }],
    ['yesterday', '2027-01-10', { '2027-01-10': '2027-01-11T06:10:00.000Z' }],
    ['an older date', '2027-01-09', {}],
  ])('doseEditedAtByDate after an undo for %s', (_, doseDate, expectedEdits) => {
    const months = removeDoseLog({}, doseDate, toInstant('2027-01-11T07:10'));

    expect(buildTestSnapshot({ ...buildData(), months }).doseEditedAtByDate).toEqual(expectedEdits);
  });

  test('a plain mark is not an edit', () => {
    const data = buildData({ doseLogs: [buildDoseLog('2027-01-11T07:02')] });

    expect(buildTestSnapshot(data).doseEditedAtByDate).toEqual({});
  });
});

describe('countdown', () => {
  test('morning mode has the coffee gap and its nudge', () => {
    expect(buildTestSnapshot(buildData())).toMatchObject({
      dayStartHour: 0,
      gapMin: 60,
      nudgeText: 'Your coffee wait is over',
    });
  });

  test('a nudge that is switched off has no text', () => {
    expect(buildTestSnapshot(buildData({ settings: { waitNudgeOn: false } })).nudgeText).toBeNull();
  });

  test('bedtime mode has the meal gap and no nudge after a mark', () => {
    const mealMarks = [buildMealMark('2027-01-10T19:00')];

    expect(buildTestSnapshot(buildData({ settings: BEDTIME_SETTINGS, mealMarks }))).toMatchObject({
      dayStartHour: 4,
      gapMin: 180,
      latestMeal: { date: '2027-01-10', at: '2027-01-10T18:00:00.000Z' },
      nudgeText: null,
    });
  });
});

describe('symptoms', () => {
  test.each([
    ['today', '2027-01-11', { isLogged: true, changedAt: '2027-01-11T05:00:00.000Z' }],
    ['yesterday', '2027-01-10', { isLogged: false, changedAt: null }],
  ])('the chip of a symptom logged %s', (_, date, expectedChip) => {
    const data = buildData({ symptomLogs: [buildSymptomLog(date, 'fatigue')] });

    expect(buildTestSnapshot(data).symptoms[0]).toMatchObject(expectedChip);
  });

  test('a removed symptom has the instant of its removal', () => {
    const symptomDay = { date: '2027-01-11', symptom: 'fatigue' };
    const months = removeSymptomLog({}, symptomDay, toInstant('2027-01-11T07:10'));

    expect(buildTestSnapshot({ ...buildData(), months }).symptoms[0]).toEqual({
      code: 'fatigue',
      label: 'Fatigue',
      isLogged: false,
      changedAt: '2027-01-11T06:10:00.000Z',
    });
  });
});

describe('TSH', () => {
  test('the sparkline has the last six TSH values, oldest first', () => {
    const tshResults = [1, 2, 3, 4, 5, 6, 7].map((day) => buildLabResult(`2027-01-0${day}`, day));
    const labResults = [...tshResults, buildLabResult('2027-01-08', 15, { test: 'FT4' })];

    expect(buildTestSnapshot(buildData({ labResults })).tsh.values).toEqual([2, 3, 4, 5, 6, 7]);
  });

  test.each([
    [null, 1.9, BAND, 'In 0.5–2.5', 'In band'],
    [null, 3.1, BAND, 'Above 0.5–2.5', 'Above band'],
    ['<', 0.01, BAND, 'Below 0.5–2.5', 'Below band'],
    ['<', 1, BAND, 'Band 0.5–2.5', null],
    [null, 1.9, {}, 'No band set', 'No band set'],
  ])(
    'comparator %p and value %p with %j read %p',
    (comparator, value, settings, bandText, positionText) => {
      const labResults = [buildLabResult('2027-01-04', value, { comparator })];

      expect(buildTestSnapshot(buildData({ settings, labResults })).tsh).toMatchObject({
        bandText,
        positionText,
      });
    },
  );
});
