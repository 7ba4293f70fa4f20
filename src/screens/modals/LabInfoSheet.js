import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/common/HeroCard';
import { Measurement } from '../../components/common/Measurement';
import { Sheet } from '../../components/common/Sheet';
import { SourceBadge } from '../../components/common/SourceBadge';
import { Text } from '../../components/common/Text';
import { AddResultButton } from '../../components/labs/AddResultButton';
import { LabStatements } from '../../components/labs/LabStatements';
import { listTypicalRanges } from '../../content/labContent';
import { useFormatter } from '../../context/AppContext';

function TypicalRangeCard({ typicalRange }) {
  const { t } = useTranslation();
  const { formatRange } = useFormatter();
  const { typicalLow, typicalHigh, unit, sourceId } = typicalRange;
  return (
    <HeroCard title={t('labs.info.typicalRange')} accessory={<SourceBadge sourceId={sourceId} />}>
      <Measurement value={formatRange(typicalLow, typicalHigh)} unit={unit} isOnHero />
      <Text color="onHeroMuted">{t(`statements.${sourceId}`)}</Text>
    </HeroCard>
  );
}

export function LabInfoSheet({ test }) {
  const { t } = useTranslation();
  const name = t(`labs.names.${test}`);
  const fullName = t(`labs.fullNames.${test}`);
  return (
    <Sheet
      title={name}
      subtitle={fullName === name ? null : fullName}
      footer={<AddResultButton test={test} />}
    >
      {listTypicalRanges(test).map((typicalRange) => (
        <TypicalRangeCard key={typicalRange.unit} typicalRange={typicalRange} />
      ))}
      <LabStatements test={test} />
    </Sheet>
  );
}
