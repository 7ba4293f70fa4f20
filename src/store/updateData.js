import { getMonthKey } from '../domain/dates';
import { enterOnboarding, getReadyState, loadLaunchDataOnce, loadMonths } from './loadData';
import { syncDevice } from './syncDevice';

/**
 * The path of every ordinary write: compute, store, set the state, then start the device sync.
 * Resolves to whether anything changed; on rejection nothing has.
 *
 * @param {(state: object) => object} computeChanges Returns the changed ones of `settings`,
 *   `labResults`, `doseChanges` and `months`, or throws a ValidationError.
 * @param {string[]} affectedDates The dates whose daily entries `computeChanges` reads or writes.
 */
export function updateData(context, computeChanges, affectedDates = []) {
  return context.enqueueStorageTask(async () => {
    await loadLaunchDataOnce(context);
    await loadMonths(context, affectedDates.map(getMonthKey));
    const state = getReadyState(context);
    const changes = computeChanges(state);

    const unloadedKey = state.unloadedMonthKeys.find((monthKey) => changes.months?.[monthKey]);
    if (unloadedKey) throw new Error(`Month ${unloadedKey} is not loaded; add it to affectedDates`);

    const hasChanged = await context.repository.saveChanges(state, { ...state, ...changes });
    if (hasChanged) {
      context.setState(changes);
      syncDevice(context);
    }
    return hasChanged;
  });
}

/** `updateData` for a change to daily entries only; `computeMonths` returns the next `months`. */
export function updateMonths(context, affectedDates, computeMonths) {
  return updateData(context, (state) => ({ months: computeMonths(state) }), affectedDates);
}

/** Replaces all stored data with `data` and opens the app on it. */
export function replaceData(context, data) {
  return context.enqueueStorageTask(async () => {
    await context.repository.replaceData(data);
    context.setState({ ...data, unloadedMonthKeys: [], status: 'ready' });
    syncDevice(context);
  });
}

/** Deletes all stored data except the entitlement, and every exported file. */
export function deleteData(context) {
  return context.enqueueStorageTask(async () => {
    await context.repository.deleteData();
    await enterOnboarding(context);
  });
}
