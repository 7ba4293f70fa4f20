import {
  BEDTIME_SETTINGS,
  buildData,
  buildDoseLog,
  buildMealMark,
  toInstant,
} from '../../test/builders';
import { getDoseCountdowns, getMealCountdown } from './countdowns';

function getGapCountdown(gapName, { takenAt, now, settings }) {
  const data = buildData({ settings, doseLogs: [buildDoseLog(takenAt)] });
  return getDoseCountdowns(data, toInstant(now ?? takenAt)).find(({ gap }) => gap.name === gapName);
}

function getMealCountdownAt(now, mealTimes) {
  const mealMarks = mealTimes.map((localTime) => buildMealMark(localTime));
  return getMealCountdown(buildData({ settings: BEDTIME_SETTINGS, mealMarks }), toInstant(now));
}

test.each([
  ['2027-01-11T07:00:01', { status: 'running', remainingMin: 60 }],
  ['2027-01-11T07:59:59', { status: 'running', remainingMin: 1 }],
  ['2027-01-11T08:00:00', { status: 'done', remainingMin: 0 }],
])('the coffee countdown from 07:00 at %s is %o', (now, expected) => {
  expect(getGapCountdown('coffee', { takenAt: '2027-01-11T07:00', now })).toMatchObject(expected);
});

test('a running countdown survives the rollover', () => {
  const options = { takenAt: '2027-01-11T22:30', now: '2027-01-12T00:10' };
  expect(getGapCountdown('mineral', options)).toMatchObject({
    status: 'running',
    remainingMin: 140,
    endsAt: toInstant('2027-01-12T02:30'),
  });
});

test('a finished countdown from an earlier dose date is not started', () => {
  const options = { takenAt: '2027-01-11T22:30', now: '2027-01-12T00:10' };
  expect(getGapCountdown('coffee', options).status).toBe('notStarted');
});

test('a gap of 0 is done at once', () => {
  const options = { takenAt: '2027-01-11T07:00', settings: { gapCoffeeMin: 0 } };
  expect(getGapCountdown('coffee', options).status).toBe('done');
});

test.each([
  ['coffee', '2027-03-28T01:30', '2027-03-28T03:30'],
  ['mineral', '2027-10-31T00:30', '2027-10-31T03:30'],
])('the %s gap from %s is elapsed time across DST and ends %s', (gapName, takenAt, expected) => {
  expect(getGapCountdown(gapName, { takenAt }).endsAt).toBe(toInstant(expected));
});

test('the meal countdown is not started without a meal', () => {
  expect(getMealCountdownAt('2027-01-11T22:00', []).status).toBe('notStarted');
});

test('the meal countdown ends the meal gap after the meal', () => {
  const countdown = getMealCountdownAt('2027-01-11T22:05', ['2027-01-11T22:00']);
  expect(countdown.endsAt).toBe(toInstant('2027-01-12T01:00'));
});

test('a later meal restarts the meal countdown', () => {
  const countdown = getMealCountdownAt('2027-01-11T23:05', [
    '2027-01-11T22:00',
    '2027-01-11T23:00',
  ]);
  expect(countdown.endsAt).toBe(toInstant('2027-01-12T02:00'));
});
