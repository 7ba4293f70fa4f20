import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { AboutSection } from '../components/settings/AboutSection';
import { DataSection } from '../components/settings/DataSection';
import { HealthSettingsSection } from '../components/settings/HealthSettingsSection';
import { NotificationBanner } from '../components/settings/NotificationBanner';
import { ProSection } from '../components/settings/ProSection';
import { RemindersSection } from '../components/settings/RemindersSection';
import { RoutineSection } from '../components/settings/RoutineSection';
import { UnitsSection } from '../components/settings/UnitsSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} subtitle={t('settings.subtitle')} />
      <NotificationBanner />
      <RoutineSection />
      <RemindersSection />
      <UnitsSection />
      <HealthSettingsSection />
      <ProSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
