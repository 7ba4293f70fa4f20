import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { SourceNote } from '../../components/common/SourceNote';
import { CurrentDoseCard } from '../../components/doseChanges/CurrentDoseCard';
import { DoseChangeList } from '../../components/doseChanges/DoseChangeList';
import { useActions } from '../../context/AppContext';

export function DoseChangesSheet() {
  const { t } = useTranslation();
  const { openModal } = useActions();
  const addButton = (
    <Button label={t('doseChanges.add')} icon="add" onPress={() => openModal('doseChangeForm')} />
  );
  return (
    <Sheet title={t('doseChanges.title')} footer={addButton}>
      <CurrentDoseCard />
      <DoseChangeList />
      <SourceNote sourceId="tsh-retest-dose-change" />
    </Sheet>
  );
}
