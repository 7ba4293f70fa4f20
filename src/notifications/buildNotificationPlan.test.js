import {
  BEDTIME_SETTINGS,
  buildData,
  buildDoseLog,
  buildMealMark,
  toInstant,
} from '../../test/builders';
import { buildNotificationPlan } from './buildNotificationPlan';
import { getNotificationKind } from './notificationIds';

function planItems(kind, now, dataOptions) {
  const plan = buildNotificationPlan(buildData(dataOptions), toInstant(now));
  return plan.filter(({ id }) => getNotificationKind(id) === kind);
}

describe('reminders', () => {
  test('cover 50 dose dates', () => {
    expect(planItems('reminder', '2027-01-11T06:30')).toHaveLength(50);
  });

  test('are followed by the expiry notice on the next day', () => {
    const [notice] = planItems('scheduleExpiry', '2027-01-11T06:30');
    expect(notice.fireAt).toBe(toInstant('2027-03-02T07:00'));
  });

  test('are absent, with follow-ups and the expiry notice, when reminderOn is false', () => {
    const data = buildData({ settings: { reminderOn: false, followUpOn: true } });
    expect(buildNotificationPlan(data, toInstant('2027-01-11T06:30'))).toEqual([]);
  });

  test('keep the wall-clock time across DST', () => {
    const [first, second] = planItems('reminder', '2027-03-27T06:00');
    expect([first.fireAt, second.fireAt]).toEqual([
      '2027-03-27T06:00:00.000Z',
      '2027-03-28T05:00:00.000Z',
    ]);
  });

  test.each([
    ['2027-03-28', '2027-03-28T01:30:00.000Z'],
    ['2027-10-31', '2027-10-31T00:30:00.000Z'],
  ])('fire once for doseTime 02:30 on the DST date %s', (date, expected) => {
    const reminders = planItems('reminder', `${date}T00:00`, { settings: { doseTime: '02:30' } });
    const sameDate = reminders.filter(({ fireAt }) => fireAt.startsWith(date));
    expect(sameDate).toMatchObject([{ id: `reminder:${date}`, fireAt: expected }]);
  });

  test('fire on the next calendar date for a bedtime doseTime of 00:30', () => {
    const settings = { mode: 'bedtime', doseTime: '00:30' };
    expect(planItems('reminder', '2027-01-11T23:00', { settings })[0]).toMatchObject({
      id: 'reminder:2027-01-11',
      fireAt: toInstant('2027-01-12T00:30'),
    });
  });

  test('skip a bedtime doseTime of 00:30 after a mark at 23:50', () => {
    const settings = { mode: 'bedtime', doseTime: '00:30' };
    const doseLogs = [buildDoseLog('2027-01-11T23:50')];
    expect(planItems('reminder', '2027-01-11T23:50', { settings, doseLogs })[0].id).toBe(
      'reminder:2027-01-12',
    );
  });
});

describe('follow-ups', () => {
  const settings = { followUpOn: true };

  test('are off by default', () => {
    expect(planItems('followUp', '2027-01-11T06:30')).toEqual([]);
  });

  test('cover 10 dose dates', () => {
    expect(planItems('followUp', '2027-01-11T06:30', { settings })).toHaveLength(10);
  });

  test('stay planned 30 minutes after a reminder that has fired', () => {
    const [followUp] = planItems('followUp', '2027-01-11T07:10', { settings });
    expect(followUp.fireAt).toBe(toInstant('2027-01-11T07:30'));
  });
});

describe('the coffee nudge', () => {
  test('survives the rollover', () => {
    const doseLogs = [buildDoseLog('2027-01-11T23:30')];
    expect(planItems('waitNudge', '2027-01-12T00:10', { doseLogs })).toMatchObject([
      { id: 'waitNudge:2027-01-11', fireAt: toInstant('2027-01-12T00:30') },
    ]);
  });

  test.each([{ gapCoffeeMin: 0 }, { waitNudgeOn: false }, BEDTIME_SETTINGS])(
    'is absent with %o',
    (settings) => {
      const doseLogs = [buildDoseLog('2027-01-11T07:00')];
      expect(planItems('waitNudge', '2027-01-11T07:00', { settings, doseLogs })).toEqual([]);
    },
  );
});

describe('the meal nudge', () => {
  function planMealNudge(mealTime, doseLogs) {
    const mealMarks = [buildMealMark(mealTime)];
    return planItems('waitNudge', mealTime, { settings: BEDTIME_SETTINGS, mealMarks, doseLogs });
  }

  test('fires when the meal gap ends after the dose time', () => {
    expect(planMealNudge('2027-01-11T22:00')).toEqual([
      {
        id: 'waitNudge:2027-01-11',
        fireAt: toInstant('2027-01-12T01:00'),
        textKey: 'notifications.mealNudge',
      },
    ]);
  });

  test('is absent when the meal gap ends by the dose time', () => {
    expect(planMealNudge('2027-01-11T19:30')).toEqual([]);
  });

  test('is absent when the dose is marked', () => {
    expect(planMealNudge('2027-01-11T22:00', [buildDoseLog('2027-01-11T21:00')])).toEqual([]);
  });
});
