import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useAppState } from '../../context/AppContext';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { SourceNote } from '../common/SourceNote';
import { ComparisonCard } from './ComparisonCard';
import { PromptCard } from './PromptCard';

// Only the latest change is mounted at first, so opening the tab does not slow as changes accrue.
const INITIAL_CARD_COUNT = 1;
const CARD_BATCH_SIZE = 3;

function ComparisonList({ doseChanges, today }) {
  const { t } = useTranslation();
  const [cardCount, setCardCount] = useState(INITIAL_CARD_COUNT);
  const visibleChanges = doseChanges.slice(-cardCount).reverse();
  const hiddenCount = doseChanges.length - visibleChanges.length;
  return (
    <>
      {visibleChanges.map((doseChange) => (
        <ComparisonCard key={doseChange.id} doseChange={doseChange} today={today} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={t('insights.comparison.showEarlier', { count: hiddenCount })}
          icon="chevron-down"
          variant="outline"
          isSmall
          onPress={() => setCardCount(cardCount + CARD_BATCH_SIZE)}
        />
      )}
      <SourceNote sourceId="symptom-response-delay" />
    </>
  );
}

export function ComparisonSection({ today }) {
  const { t } = useTranslation();
  const { openModal } = useActions();
  const doseChanges = useAppState((state) => state.doseChanges);
  return (
    <Section icon="swap-vertical" title={t('insights.comparison.title')}>
      {doseChanges.length > 0 ? (
        <ComparisonList doseChanges={doseChanges} today={today} />
      ) : (
        <PromptCard
          icon="swap-vertical"
          tone="breakfast"
          title={t('insights.comparison.empty.title')}
          message={t('insights.comparison.empty.message')}
          actionLabel={t('insights.comparison.empty.action')}
          onPress={() => openModal('doseChangeForm')}
        />
      )}
    </Section>
  );
}
