import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { SymptomChips } from '../../components/common/SymptomChips';
import { useFormatter } from '../../context/AppContext';
import { useCurrentModal } from '../../context/ModalContext';
import { useCalendarDate } from '../../hooks/useCurrentTime';

/** Today's chips, for the launcher shortcut. Each tap is saved at once. */
export function LogSymptomSheet() {
  const { t } = useTranslation();
  const { formatDateTitle } = useFormatter();
  const modal = useCurrentModal();
  const date = useCalendarDate();
  return (
    <Sheet
      title={t('today.symptoms')}
      subtitle={formatDateTitle(date, 'full')}
      footer={<Button label={t('common.done')} onPress={modal.close} />}
    >
      <SymptomChips date={date} />
    </Sheet>
  );
}
