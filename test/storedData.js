import backup from './fixtures/backup-v1.json';
import { relaunchStore } from './launchStore';

function selectData({ settings, labResults, doseChanges, months }) {
  return { settings, labResults, doseChanges, months };
}

export const BACKUP_TEXT = JSON.stringify(backup);
export const BACKUP_DATA = selectData(backup);

/** Everything that a restart of the app on `services` reads, older months included. */
export async function readDataAfterRelaunch(services) {
  const { actions, getState } = await relaunchStore(services);
  return selectData(
    getState().status === 'onboarding' ? getState() : await actions.loadAllMonths(),
  );
}
