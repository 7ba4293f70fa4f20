import * as fc from 'fast-check';
import {
  buildData,
  buildDoseChange,
  buildDoseLog,
  buildSymptomLog,
  toInstant,
} from '../../test/builders';
import { buildDoseEvent, buildSymptomEvent } from '../../test/eventBuilders';
import { getDoseLog, removeDoseLog } from './doseLogs';
import { mergeEvents } from './mergeEvents';
import { getSymptomCodes } from './symptomLogs';

const NOW = toInstant('2027-01-11T09:00');
const RUN_OPTIONS = { seed: 2027, numRuns: 300 };

test('a dose event takes the dose in force on its date', () => {
  const data = buildData({ doseChanges: [buildDoseChange('2027-01-11', 75, 88)] });
  const months = mergeEvents(data, [buildDoseEvent('2027-01-10T07:00')], NOW);
  expect(getDoseLog(months, '2027-01-10').doseMcg).toBe(75);
});

test('a dose event keeps its own date after a mode change', () => {
  const event = buildDoseEvent('2027-01-11T00:30', { date: '2027-01-10' });
  expect(getDoseLog(mergeEvents(buildData(), [event], NOW), '2027-01-10').id).toBe(event.id);
});

test.each([
  ['dated in the future', '2027-01-11T09:05'],
  ['created before onboarding', '2026-12-31T07:00'],
])('an event %s is skipped', (_, localTime) => {
  expect(mergeEvents(buildData(), [buildDoseEvent(localTime)], NOW)).toEqual({});
});

test('a symptom event with isLogged false removes an earlier log', () => {
  const data = buildData({ symptomLogs: [buildSymptomLog('2027-01-11', 'cold')] });
  const event = buildSymptomEvent('2027-01-11T08:00', 'cold', { isLogged: false });
  expect(getSymptomCodes(mergeEvents(data, [event], NOW), '2027-01-11')).toEqual([]);
});

describe('for any events', () => {
  const baseData = buildData({
    doseLogs: [buildDoseLog('2027-01-10T07:30')],
    symptomLogs: [buildSymptomLog('2027-01-10', 'cold')],
  });
  const undoneAt = toInstant('2027-01-11T07:20');
  const data = { ...baseData, months: removeDoseLog(baseData.months, '2027-01-11', undoneAt) };

  const eventArbitrary = fc
    .record({
      date: fc.constantFrom('2027-01-10', '2027-01-11'),
      minute: fc.integer({ min: 10, max: 59 }),
      source: fc.constantFrom('widget', 'lock', 'watch', 'voice'),
      symptom: fc.constantFrom(null, 'cold', 'fatigue'),
      isLogged: fc.boolean(),
    })
    .map(({ date, minute, source, symptom, isLogged }) => {
      const localTime = `${date}T07:${minute}`;
      return symptom
        ? buildSymptomEvent(localTime, symptom, { source, isLogged })
        : buildDoseEvent(localTime, { source });
    });
  // One person cannot make two entries in the same millisecond.
  const eventsArbitrary = fc.uniqueArray(eventArbitrary, {
    maxLength: 20,
    selector: ({ createdAt }) => createdAt,
  });

  function pairWithShuffledDuplicates(events) {
    const shuffled = fc.shuffledSubarray([...events, ...events], { minLength: 2 * events.length });
    return fc.tuple(fc.constant(events), shuffled);
  }

  test('order and duplicates do not change the result', () => {
    const pairs = eventsArbitrary.chain(pairWithShuffledDuplicates);
    const property = fc.property(pairs, ([events, shuffledEvents]) => {
      expect(mergeEvents(data, shuffledEvents, NOW)).toEqual(mergeEvents(data, events, NOW));
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('a second merge returns the same months, so it writes nothing', () => {
    const property = fc.property(eventsArbitrary, (events) => {
      const months = mergeEvents(data, events, NOW);
      expect(mergeEvents({ ...data, months }, events, NOW)).toBe(months);
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
