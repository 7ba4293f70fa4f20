// A command is `[actionName, ...args]`. Sequences start on 1 February 2027 at 00:20.
import * as fc from 'fast-check';
import { buildDoseEvent, buildSymptomEvent } from './eventBuilders';
import { BACKUP_DATA } from './storedData';

// Launch loads the last two months, and the first one only on demand.
const date = fc.constantFrom('2026-09-14', '2027-01-30', '2027-02-01');
const doseMcg = fc.constantFrom(12.5, 88, 150);
const selectId = (entries) => fc.constantFrom(...entries.map(({ id }) => id));

const PENDING_EVENTS = [
  buildDoseEvent('2026-09-20T07:00'),
  buildDoseEvent('2027-01-30T07:00', { source: 'watch' }),
  buildSymptomEvent('2027-02-01T00:15', 'fatigue'),
];

const ARGUMENTS_BY_ACTION = {
  markDoseTaken: [],
  moveDoseToPreviousDate: [fc.constant('2027-02-01')],
  saveDose: [fc.record({ date, time: fc.constant('00:05'), doseMcg })],
  deleteDose: [date],
  markMeal: [],
  deleteMeal: [fc.constant(BACKUP_DATA.months['2026-12'].mealMarks[0])],
  toggleSymptom: [date, fc.constantFrom('fatigue', 'cold')],
  saveLabResult: [
    date.map((labDate) => ({ test: 'TSH', value: 2.5, unit: 'mU/L', date: labDate })),
  ],
  deleteLabResult: [selectId(BACKUP_DATA.labResults)],
  saveDoseChange: [fc.record({ date, toMcg: doseMcg, note: fc.constant('Brand switch') })],
  deleteDoseChange: [selectId(BACKUP_DATA.doseChanges)],
  correctStartingDose: [fc.record({ doseMcg, shouldCorrectLogs: fc.boolean() })],
  updateSettings: [fc.record({ gapCoffeeMin: fc.nat(720), reminderOn: fc.boolean() })],
  // `runCommand` queues these events first.
  processPendingEvents: [fc.subarray(PENDING_EVENTS, { minLength: 1 })],
  restoreBackup: [fc.constant(BACKUP_DATA)],
  deleteAllData: [],
};

export const commandArbitrary = fc.oneof(
  ...Object.entries(ARGUMENTS_BY_ACTION).map(([actionName, argumentArbitraries]) =>
    fc.tuple(fc.constant(actionName), ...argumentArbitraries),
  ),
);

/** Onboarding offers only a restore, so there every other command completes onboarding. */
export function runCommand({ actions, getState, services }, [actionName, ...args]) {
  if (getState().status === 'onboarding' && actionName !== 'restoreBackup') {
    return actions.completeOnboarding({ currentDoseMcg: 50 });
  }
  if (actionName === 'processPendingEvents') {
    args[0].forEach(services.eventQueue.queueEvent);
    return actions.processPendingEvents();
  }
  return actions[actionName](...args);
}
