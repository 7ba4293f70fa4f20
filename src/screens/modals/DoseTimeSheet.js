import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components/common/fields/PickerField';
import { FormSheet } from '../../components/common/FormSheet';
import { useActions } from '../../context/AppContext';
import { useCurrentModal } from '../../context/ModalContext';
import { getWallClock } from '../../domain/dates';
import { useParsedForm } from '../../hooks/useParsedForm';

export function DoseTimeSheet({ doseLog }) {
  const { t } = useTranslation();
  const { changeDoseTime } = useActions();
  const modal = useCurrentModal();
  const form = useParsedForm({
    defaultValues: { time: getWallClock(doseLog.takenAt, doseLog.utcOffsetMin).time },
    failureMessageKey: 'errors.doseSaveFailed',
    onSubmit: async ({ time }) => {
      await changeDoseTime({ date: doseLog.date, time });
      modal.close();
    },
  });
  return (
    <FormSheet title={t('today.changeTime')} form={form}>
      <PickerField form={form} name="time" mode="time" label={t('today.takenAt')} isInitiallyOpen />
    </FormSheet>
  );
}
