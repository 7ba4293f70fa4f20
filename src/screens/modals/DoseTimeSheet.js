import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components/common/fields/PickerField';
import { FormSheet } from '../../components/common/FormSheet';
import { useActions, useAppState, useSettings } from '../../context/AppContext';
import { useCurrentModal } from '../../context/ModalContext';
import { getWallClock } from '../../domain/dates';
import { getPreviousNightDate } from '../../domain/lateDose';
import { useParsedForm } from '../../hooks/useParsedForm';
import { getCurrentInstant } from '../../utils/clock';

export function DoseTimeSheet({ doseLog }) {
  const { t } = useTranslation();
  const { moveDoseToPreviousDate, saveDose } = useActions();
  const modal = useCurrentModal();
  const months = useAppState((state) => state.months);
  const settings = useSettings();
  // Follows the log when it moves, so that a retry after a failed save edits the same log.
  const [date, setDate] = useState(doseLog.date);

  async function saveTime({ time }) {
    const now = getCurrentInstant();
    const previousDate = getPreviousNightDate({ months, settings }, { date, time }, now);
    if (previousDate) {
      await moveDoseToPreviousDate(date);
      setDate(previousDate);
    }
    await saveDose({ date: previousDate ?? date, time });
    modal.close();
  }

  const form = useParsedForm({
    defaultValues: { time: getWallClock(doseLog.takenAt, doseLog.utcOffsetMin).time },
    failureMessageKey: 'errors.doseSaveFailed',
    onSubmit: saveTime,
  });
  return (
    <FormSheet title={t('today.changeTime')} form={form}>
      <PickerField form={form} name="time" mode="time" label={t('today.takenAt')} isInitiallyOpen />
    </FormSheet>
  );
}
