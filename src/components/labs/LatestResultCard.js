import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/AppContext';
import { HeroCard } from '../common/HeroCard';
import { Text } from '../common/Text';
import { BandComparison } from './BandComparison';
import { ResultValueRow } from './ResultValueRow';

export function LatestResultCard({ labResult }) {
  const { t } = useTranslation();
  const { formatDate, formatRange } = useFormatter();
  const { test, refLow, refHigh, date } = labResult;
  const isTsh = test === 'TSH';
  const range = formatRange(refLow, refHigh);
  return (
    <HeroCard
      title={`${t('labs.latest', { name: t(`labs.names.${test}`) })} · ${formatDate(date)}`}
    >
      <ResultValueRow labResult={labResult} isOnHero />
      {isTsh && <BandComparison labResult={labResult} isOnHero />}
      {!isTsh && range && (
        <Text variant="caption" color="onHeroMuted">
          {t('labs.labRange', { range })}
        </Text>
      )}
    </HeroCard>
  );
}
