import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';

export function HistoryScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('history.title')} subtitle={t('history.subtitle')} />
      <EmptyState title={t('history.empty.title')} message={t('history.empty.message')} />
    </Screen>
  );
}
