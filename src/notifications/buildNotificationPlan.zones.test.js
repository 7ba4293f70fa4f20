import * as fc from 'fast-check';
import { buildData, buildDoseLog } from '../../test/builders';
import { addDays, getUtcOffsetMin } from '../domain/dates';
import { getDoseDate } from '../domain/doseDate';
import { buildNotificationPlan } from './buildNotificationPlan';

// In six time zones, each property holds for 10,200 plans.
const RUN_OPTIONS = { seed: 2027, numRuns: 1700 };
const MS_PER_HOUR = 3_600_000;

// An independent reading of the wall clock, `YYYY-MM-DD HH:mm`.
const wallClockFormat = new Intl.DateTimeFormat('sv-SE', {
  dateStyle: 'short',
  timeStyle: 'short',
});

function buildCase({ nowDate, mode, doseMinute, followUpOn, markedOffsets }) {
  const now = nowDate.toISOString();
  const firstDate = getDoseDate(now, mode);
  const doseTime = new Date(doseMinute * 60_000).toISOString().slice(11, 16);
  const markedDates = markedOffsets.map((dayOffset) => addDays(firstDate, dayOffset));
  const doseLogs = markedDates.map((date) => buildDoseLog(`${date}T12:00`, { takenAt: now }));
  const data = buildData({ settings: { mode, doseTime, followUpOn }, doseLogs });
  const getExpectedWallClock = (doseDate) =>
    `${addDays(doseDate, mode === 'bedtime' && doseTime < '04:00' ? 1 : 0)} ${doseTime}`;
  return {
    now,
    firstDate,
    markedDates,
    getExpectedWallClock,
    plan: buildNotificationPlan(data, now),
  };
}

const caseArbitrary = fc
  .record({
    nowDate: fc.noBias(
      fc.date({ min: new Date('2027-01-01'), max: new Date('2029-01-01'), noInvalidDate: true }),
    ),
    mode: fc.constantFrom('morning', 'bedtime'),
    doseMinute: fc.integer({ min: 0, max: 1439 }),
    followUpOn: fc.boolean(),
    markedOffsets: fc.subarray([-2, -1, 0, 1]),
  })
  .map(buildCase);

// Generated once, since building the plans takes most of the suite's time.
const CASES = fc.sample(caseArbitrary, RUN_OPTIONS);

function isHourAfterClockAdvance(instant) {
  return getUtcOffsetMin(instant) > getUtcOffsetMin(Date.parse(instant) - MS_PER_HOUR);
}

test('a plan has at most 64 items', () => {
  CASES.forEach(({ plan }) => {
    expect(plan.length).toBeLessThanOrEqual(64);
  });
});

test('a plan has no item in the past', () => {
  CASES.forEach(({ plan, now }) => {
    expect(plan.filter(({ fireAt }) => fireAt <= now)).toEqual([]);
  });
});

test('a plan has no reminder or follow-up for a marked date', () => {
  CASES.forEach(({ plan, markedDates }) => {
    const markedIds = markedDates.flatMap((date) => [`reminder:${date}`, `followUp:${date}`]);
    expect(plan.filter(({ id }) => markedIds.includes(id))).toEqual([]);
  });
});

test('a plan has exactly one reminder for each unmarked date whose time is ahead', () => {
  CASES.forEach(({ plan, now, firstDate, markedDates, getExpectedWallClock }) => {
    const expectedIds = Array.from({ length: 50 }, (_, index) => addDays(firstDate, index))
      .filter((date) => !markedDates.includes(date))
      .filter((date) => new Date(getExpectedWallClock(date)) > new Date(now))
      .map((date) => `reminder:${date}`);
    expect(plan.map(({ id }) => id).filter((id) => id.startsWith('reminder:'))).toEqual(
      expectedIds,
    );
  });
});

test('each reminder is at the wall-clock dose time, unless DST skips that time', () => {
  CASES.forEach(({ plan, getExpectedWallClock }) => {
    const reminders = plan.filter(
      ({ id, fireAt }) => id.startsWith('reminder:') && !isHourAfterClockAdvance(fireAt),
    );
    expect(reminders.map(({ fireAt }) => wallClockFormat.format(new Date(fireAt)))).toEqual(
      reminders.map(({ id }) => getExpectedWallClock(id.split(':')[1])),
    );
  });
});
