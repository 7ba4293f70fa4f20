import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { NotificationBanner } from '../components/settings/NotificationBanner';
import { RemindersSection } from '../components/settings/RemindersSection';
import { RoutineSection } from '../components/settings/RoutineSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} subtitle={t('settings.subtitle')} />
      <NotificationBanner />
      <RoutineSection />
      <RemindersSection />
    </Screen>
  );
}
