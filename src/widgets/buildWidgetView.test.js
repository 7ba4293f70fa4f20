import { BEDTIME_SETTINGS, buildDoseLog, buildMealMark, toInstant } from '../../test/builders';
import { buildWidgetSnapshot } from '../../test/buildWidgetSnapshot';
import { buildWidgetView } from './buildWidgetView';

const doseLogs = [buildDoseLog('2027-01-11T07:02')];

function buildViewAt(localTime, options) {
  return buildWidgetView(buildWidgetSnapshot(options), toInstant(localTime));
}

describe('dose', () => {
  test('shows the logged amount when it differs from the current dose', () => {
    const doseLog = buildDoseLog('2027-01-11T07:02', { doseMcg: 112.5 });
    expect(buildViewAt('2027-01-11T07:40', { doseLogs: [doseLog] }).dose.amountText).toBe('112.5');
  });

  test('becomes unmarked at midnight without a new snapshot', () => {
    const { dose } = buildViewAt('2027-01-12T00:00', { doseLogs });
    expect(dose).toMatchObject({ status: 'unmarked', weekdayText: 'Tuesday' });
  });

  test.each([
    ['03:59:59', 'marked', 'Monday'],
    ['04:00:00', 'unmarked', 'Tuesday'],
  ])('in bedtime mode at %s is %s for %s', (time, status, weekdayText) => {
    const options = { settings: BEDTIME_SETTINGS, doseLogs: [buildDoseLog('2027-01-11T22:30')] };
    expect(buildViewAt(`2027-01-12T${time}`, options).dose).toMatchObject({ status, weekdayText });
  });
});

describe('countdown', () => {
  test.each([
    ['2027-01-11T08:01:59', '08:02', 'Wait ends'],
    ['2027-01-11T08:02:00', 'Done', 'Ended 08:02'],
    ['2027-01-12T06:00:00', '60 min', 'Not started'],
  ])('at %s reads "%s, %s"', (localTime, valueText, captionText) => {
    expect(buildViewAt(localTime, { doseLogs }).countdown).toMatchObject({
      valueText,
      captionText,
    });
  });

  test('keeps running across the rollover', () => {
    const view = buildViewAt('2027-01-12T00:10', { doseLogs: [buildDoseLog('2027-01-11T23:30')] });
    expect(view.countdown).toMatchObject({ status: 'running', valueText: '00:30' });
  });

  test('follows the last meal in bedtime mode', () => {
    const options = { settings: BEDTIME_SETTINGS, mealMarks: [buildMealMark('2027-01-11T22:00')] };
    expect(buildViewAt('2027-01-11T22:10', options).countdown).toMatchObject({
      nameText: 'After your last meal',
      valueText: '01:00',
    });
  });
});

test.each([
  ['en-US', 'Monday', /^8:02\sAM$/],
  ['de-DE', 'Montag', /^08:02$/],
  ['es-ES', 'Lunes', /^08:02$/],
])('the weekday and end time follow %s', (languageTag, expectedWeekday, expectedTime) => {
  const { dose, countdown } = buildViewAt('2027-01-11T07:40', { doseLogs, languageTag });
  expect(dose.weekdayText).toBe(expectedWeekday);
  expect(countdown.valueText).toMatch(expectedTime);
});
