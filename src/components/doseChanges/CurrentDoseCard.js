import { useTranslation } from 'react-i18next';
import { useAppState, useFormatter, useSettings } from '../../context/AppContext';
import { HeroCard } from '../common/HeroCard';
import { Measurement } from '../common/Measurement';
import { Text } from '../common/Text';

export function CurrentDoseCard() {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { currentDoseMcg } = useSettings();
  const changeDate = useAppState((state) => state.doseChanges.at(-1)?.date);
  return (
    <HeroCard title={t('doseChanges.currentDose')}>
      <Measurement value={formatNumber(currentDoseMcg)} unit="µg" isOnHero />
      <Text variant="caption" color="onHeroMuted">
        {changeDate
          ? t('doseChanges.since', { date: formatDate(changeDate) })
          : t('doseChanges.empty')}
      </Text>
    </HeroCard>
  );
}
