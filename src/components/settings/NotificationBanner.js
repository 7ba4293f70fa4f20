import { useTranslation } from 'react-i18next';
import { useActions, useAppState, useServices } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Banner } from '../common/Banner';

export function NotificationBanner() {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const { requestNotificationPermission } = useActions();
  const permission = useAppState((state) => state.notificationPermission);
  const [openSettings] = useAsyncAction(() => notifier.openSettings(), 'errors.openSettingsFailed');
  if (permission === null || permission === 'granted') return null;

  // Until the system prompt has been shown, the phone's settings have no switch for this app.
  const canPrompt = permission === 'undetermined';
  return (
    <Banner
      icon="notifications-off"
      title={t('settings.permission.title')}
      message={t('settings.permission.message')}
      actionLabel={t(
        canPrompt ? 'onboarding.allowNotifications' : 'settings.permission.openSettings',
      )}
      onAction={canPrompt ? requestNotificationPermission : openSettings}
    />
  );
}
