import { shallow } from 'zustand/vanilla/shallow';
import { i18n } from '../../i18n';
import { createFormatter } from '../../i18n/createFormatter';
import { resolveLocale } from '../../i18n/resolveLocale';
import { runOrLogError } from '../../utils/logError';
import { syncDevice } from '../syncDevice';
import { ensureLoaded, reloadData } from './loadActions';

function removeStaleRecords({ enqueueStorageTask, getState, repository }) {
  return enqueueStorageTask(async () => {
    if (getState().status === 'recovery') return;
    await runOrLogError('removeStaleRecords', repository.removeStaleRecords);
  });
}

export function refreshLocale({ getState, setState, services }) {
  const locale = resolveLocale(services.locale.getPreferences());
  if (shallow(locale, getState().formatter?.locale)) return;
  i18n.changeLanguage(locale.language);
  setState({ formatter: createFormatter(locale) });
}

/** Runs on launch and on each return to the foreground. */
export async function enterForeground(context) {
  context.setState({ isForeground: true });
  refreshLocale(context);
  await ensureLoaded(context);
  await syncDevice(context);
  await removeStaleRecords(context);
}

export function leaveForeground({ setState }) {
  setState({ isForeground: false });
}

export async function retryLaunch(context) {
  await reloadData(context);
  await enterForeground(context);
}

/** Resolves when queued writes and their syncs are finished. A background task must await it. */
export async function waitUntilIdle({ enqueueStorageTask, enqueueSyncTask }) {
  await enqueueStorageTask(() => {});
  await enqueueSyncTask(() => {});
}
