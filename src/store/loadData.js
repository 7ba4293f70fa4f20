// Every function here runs inside a task of the storage queue.
import { addDays, getCalendarDate, getMonthKey } from '../domain/dates';
import { DataFormatError } from '../storage/DataFormatError';
import { getCurrentInstant } from '../utils/clock';
import { logError, runOrLogError } from '../utils/logError';
import { EMPTY_DATA } from './initialState';

// Launch reads only recent months, so its time does not grow with the history.
const LAUNCH_DAY_COUNT = 31;
const LAUNCH_MONTH_COUNT = 2;

function selectLaunchMonthKeys(monthKeys) {
  const today = getCalendarDate(getCurrentInstant());
  const firstRecentKey = getMonthKey(addDays(today, -LAUNCH_DAY_COUNT));
  const latestKeys = monthKeys.slice(-LAUNCH_MONTH_COUNT);
  return monthKeys.filter((key) => key >= firstRecentKey || latestKeys.includes(key));
}

function enterRecovery(context, error) {
  logError('loadData', error);
  const recoveryReason = error instanceof DataFormatError ? error.reason : 'readFailed';
  context.setState({ status: 'recovery', recoveryReason, modals: [] });
}

/**
 * Runs after a deletion and on a launch with nothing stored, so that a launch completes an
 * interrupted deletion. It must not run on foreground: returning from the document picker would
 * delete the picked file.
 */
export async function enterOnboarding({ services, setState }) {
  await runOrLogError('clearExports', () => services.files.clearExports());
  setState({ ...EMPTY_DATA, unloadedMonthKeys: [], status: 'onboarding' });
}

export async function loadLaunchData(context) {
  const { repository, setState } = context;
  try {
    const stored = await repository.readProfile();
    if (!stored) {
      await enterOnboarding(context);
      return;
    }
    const months = await repository.readMonths(selectLaunchMonthKeys(stored.monthKeys));
    const unloadedMonthKeys = stored.monthKeys.filter((monthKey) => !months[monthKey]);
    setState({ ...stored.profile, months, unloadedMonthKeys, status: 'ready' });
  } catch (error) {
    enterRecovery(context, error);
  }
}

export async function loadLaunchDataOnce(context) {
  if (context.getState().status === 'loading') await loadLaunchData(context);
}

/** Adds those of `monthKeys` that are stored and not yet loaded to the state. */
export async function loadMonths(context, monthKeys) {
  const { status, months, unloadedMonthKeys } = context.getState();
  const missingKeys = unloadedMonthKeys.filter((monthKey) => monthKeys.includes(monthKey));
  if (status !== 'ready' || missingKeys.length === 0) return;
  try {
    const loadedMonths = await context.repository.readMonths(missingKeys);
    context.setState({
      months: { ...loadedMonths, ...months },
      unloadedMonthKeys: unloadedMonthKeys.filter((monthKey) => !loadedMonths[monthKey]),
    });
  } catch (error) {
    enterRecovery(context, error);
  }
}

/** Throws unless the stored data was read without error. */
export function getReadyState(context) {
  const state = context.getState();
  if (state.status !== 'ready') throw new Error(`Store status is ${state.status}; expected ready`);
  return state;
}
