import backup from './fixtures/backup-v1.json';
import { relaunchStore } from './launchStore';

function selectData({ settings, labResults, doseChanges, months }) {
  return { settings, labResults, doseChanges, months };
}

export const BACKUP_TEXT = JSON.stringify(backup);
export const BACKUP_DATA = selectData(backup);

/** The data in the app's state, once older months are loaded. */
export async function readAppData({ actions, getState }) {
  const state = getState().status === 'onboarding' ? getState() : await actions.loadAllMonths();
  return selectData(state);
}

export async function readDataAfterRelaunch(services) {
  return readAppData(await relaunchStore(services));
}
