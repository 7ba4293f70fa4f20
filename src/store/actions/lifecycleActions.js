import { shallow } from 'zustand/vanilla/shallow';
import { i18n } from '../../i18n';
import { createFormatter } from '../../i18n/createFormatter';
import { resolveLocale } from '../../i18n/resolveLocale';
import { runOrLogError } from '../../utils/logError';
import { refreshEntitlement, subscribeToBilling } from './billingActions';
import { processPendingEvents } from './eventActions';
import { reloadData } from './loadActions';
import { applyNotificationAction } from './notificationActions';
import { publishSearchItems, subscribeToSearch } from './searchActions';
import { publishShortcuts, subscribeToShortcuts } from './shortcutActions';
import { applyWidgetRequest } from './widgetActions';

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

/** Connects the services' events for the life of the process, with or without a screen. */
export function subscribeToDevice(context) {
  const { eventQueue, notifier, widgets } = context.services;
  notifier.subscribeToActions((response) => applyNotificationAction(context, response));
  eventQueue.subscribeToArrivals(() => processPendingEvents(context));
  widgets.subscribeToRequests((request) => applyWidgetRequest(context, request));
  subscribeToBilling(context);
  subscribeToSearch(context);
  subscribeToShortcuts(context);
}

/** Runs on launch and on each return to the foreground. */
export async function enterForeground(context) {
  context.setState({ isForeground: true });
  refreshLocale(context);
  // Not awaited: the app store may be slow or unreachable.
  refreshEntitlement(context);
  await processPendingEvents(context);
  await runOrLogError('publishSearchItems', () => publishSearchItems(context));
  await runOrLogError('publishShortcuts', () => publishShortcuts(context));
  await removeStaleRecords(context);
}

export function leaveForeground({ setState }) {
  setState({ isForeground: false });
}

export async function retryLaunch(context) {
  await reloadData(context);
  await enterForeground(context);
}
