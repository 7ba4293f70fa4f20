import { useTranslation } from 'react-i18next';
import { useCalendarDate } from '../../hooks/useCurrentTime';
import { Section } from '../common/Section';
import { SymptomChips } from '../common/SymptomChips';

export function SymptomSection() {
  const { t } = useTranslation();
  return (
    <Section icon="pulse" title={t('today.symptoms')}>
      <SymptomChips date={useCalendarDate()} />
    </Section>
  );
}
