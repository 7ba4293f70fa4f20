import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useAppState, useFormatter } from '../../context/AppContext';
import { getStartingDose } from '../../domain/doseChanges';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { DoseChangeItem } from './DoseChangeItem';

const COLLAPSED_CHANGE_COUNT = 3;

/** The changes, newest first, above the starting dose. Earlier changes mount on request. */
export function DoseChangeList() {
  const { t } = useTranslation();
  const { formatDose } = useFormatter();
  const { openModal } = useActions();
  const doseChanges = useAppState((state) => state.doseChanges);
  const startingDoseMcg = useAppState(getStartingDose);
  const [isExpanded, setIsExpanded] = useState(doseChanges.length <= COLLAPSED_CHANGE_COUNT);
  const [initialChanges] = useState(doseChanges);
  // After a save the whole list shows, since the saved change can have any date.
  const isCollapsed = !isExpanded && doseChanges === initialChanges;
  const visibleChanges = doseChanges.slice(isCollapsed ? -COLLAPSED_CHANGE_COUNT : 0).reverse();

  return (
    <ListGroup>
      {visibleChanges.map((doseChange) => (
        <DoseChangeItem key={doseChange.id} doseChange={doseChange} />
      ))}
      {isCollapsed && (
        <Button
          label={t('doseChanges.showAll', { total: doseChanges.length })}
          icon="chevron-down"
          variant="plain"
          isSmall
          onPress={() => setIsExpanded(true)}
        />
      )}
      <ListRow
        icon="flag"
        title={t('doseChanges.startingDose.summary', { dose: formatDose(startingDoseMcg) })}
        subtitle={t('doseChanges.startingDose.hint')}
        onPress={() => openModal('startingDose')}
      />
    </ListGroup>
  );
}
