import { addDays, getCalendarDate } from '../src/domain/dates';
import { getCurrentInstant } from '../src/utils/clock';

const WEIGHT = { type: 'weight', value: 68.4, unit: 'kg' };
const SLEEP = { type: 'sleep', value: 432, unit: 'min' };
const RESTING_HEART_RATE = { type: 'restingHR', value: 62, unit: 'bpm' };

const SAMPLES_BY_OUTCOME = {
  today: [WEIGHT, SLEEP, RESTING_HEART_RATE],
  older: [
    { ...WEIGHT, ageDays: 12 },
    { ...SLEEP, ageDays: 1 },
  ],
  empty: [],
};

export const HEALTH_READ_OUTCOMES = [...Object.keys(SAMPLES_BY_OUTCOME), 'failure'];

export function createFakeHealth({ getState, setState }) {
  setState({
    healthPermission: 'undetermined',
    /** What the user answers to the system prompt. */
    healthPromptAnswer: 'granted',
    healthReadOutcome: 'today',
  });

  return {
    providerId: 'appleHealth',
    getPermission: async () => getState().healthPermission,
    async requestPermission() {
      const { healthPermission, healthPromptAnswer } = getState();
      if (healthPermission === 'undetermined') setState({ healthPermission: healthPromptAnswer });
    },
    async readLatestSamples() {
      const { healthPermission, healthReadOutcome } = getState();
      if (healthPermission !== 'granted') return [];
      if (healthReadOutcome === 'failure') throw new Error('healthReadOutcome is failure');
      const calendarDate = getCalendarDate(getCurrentInstant());
      return SAMPLES_BY_OUTCOME[healthReadOutcome].map(({ ageDays = 0, ...sample }) => ({
        ...sample,
        date: addDays(calendarDate, -ageDays),
      }));
    },
    openSettings: async () => setState({ openedSystemPage: 'healthSettings' }),
  };
}
