import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ComparisonSection } from '../components/insights/ComparisonSection';
import { FrequencySection } from '../components/insights/FrequencySection';
import { LockedPreview } from '../components/insights/LockedPreview';
import { TrendSection } from '../components/insights/TrendSection';
import { useActions } from '../context/AppContext';
import { useCalendarDate } from '../hooks/useCurrentTime';
import { useIsPro } from '../hooks/useIsPro';

export function InsightsScreen() {
  const { t } = useTranslation();
  const { openModal } = useActions();
  const isPro = useIsPro();
  const today = useCalendarDate();
  const exportButton = (
    <IconButton
      icon="share-outline"
      label={t('insights.export')}
      onPress={() => openModal('export')}
    />
  );
  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.Insights')}
        subtitle={t('insights.subtitle')}
        action={isPro && exportButton}
      />
      {isPro ? (
        <>
          <TrendSection today={today} />
          <ComparisonSection today={today} />
          <FrequencySection today={today} />
        </>
      ) : (
        <LockedPreview />
      )}
    </Screen>
  );
}
