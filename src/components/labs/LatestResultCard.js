import { useTranslation } from 'react-i18next';
import { useFormatter, useSettings } from '../../context/AppContext';
import { compareTshToBand } from '../../domain/tshBand';
import { HeroCard } from '../common/HeroCard';
import { Measurement } from '../common/Measurement';
import { Text } from '../common/Text';
import { BandBadge } from './BandBadge';
import { BandComparison } from './BandComparison';

export function LatestResultCard({ labResult }) {
  const { t } = useTranslation();
  const { formatDate, formatLabValue, formatRange } = useFormatter();
  const settings = useSettings();
  const { test, unit, refLow, refHigh, date } = labResult;
  const isTsh = test === 'TSH';
  const range = formatRange(refLow, refHigh);
  return (
    <HeroCard
      title={`${t('labs.latest', { name: t(`labs.names.${test}`) })} · ${formatDate(date)}`}
      accessory={
        isTsh && <BandBadge bandPosition={compareTshToBand(labResult, settings)} isOnHero />
      }
    >
      <Measurement value={formatLabValue(labResult)} unit={unit} isOnHero />
      {isTsh && <BandComparison labResult={labResult} isOnHero />}
      {!isTsh && range && (
        <Text variant="caption" color="onHeroMuted">
          {t('labs.labRange', { range })}
        </Text>
      )}
    </HeroCard>
  );
}
