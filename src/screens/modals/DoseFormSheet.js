import { useTranslation } from 'react-i18next';
import { DoseField } from '../../components/common/fields/DoseField';
import { PickerField } from '../../components/common/fields/PickerField';
import { FormSheet } from '../../components/common/FormSheet';
import { Text } from '../../components/common/Text';
import { useActions, useAppState, useFormatter, useSettings } from '../../context/AppContext';
import { useCurrentModal } from '../../context/ModalContext';
import { getWallClock } from '../../domain/dates';
import { getBackdatedDoseDefaults } from '../../domain/history';
import { parseDoseInput } from '../../domain/settingsInput';
import { useParsedForm } from '../../hooks/useParsedForm';
import { getCurrentInstant } from '../../utils/clock';

/** Edits `doseLog`, or backdates a dose to `date` when it is null. */
export function DoseFormSheet({ date, doseLog }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTitle, formatDoseLog, formatNumber } = useFormatter();
  const { deleteDose, saveDose } = useActions();
  const modal = useCurrentModal();
  const settings = useSettings();
  const doseChanges = useAppState((state) => state.doseChanges);

  const { time, doseMcg } = doseLog
    ? { time: getWallClock(doseLog.takenAt, doseLog.utcOffsetMin).time, doseMcg: doseLog.doseMcg }
    : getBackdatedDoseDefaults({ settings, doseChanges }, date, getCurrentInstant());
  const form = useParsedForm({
    defaultValues: { time, doseMcg: formatNumber(doseMcg) },
    parsers: { doseMcg: parseDoseInput },
    failureMessageKey: 'errors.doseSaveFailed',
    onSubmit: async (values) => {
      await saveDose({ date, ...values });
      modal.close();
    },
  });
  const deletion = doseLog && {
    label: t('history.dose.remove'),
    title: t('history.dose.removeTitle'),
    message: t('today.undo.message', { details: formatDoseLog(doseLog) }),
    onDelete: () => deleteDose(date),
  };

  return (
    <FormSheet
      title={doseLog ? t('history.dose.editTitle') : t('history.dose.addTitle')}
      subtitle={formatDateTitle(date, 'full')}
      form={form}
      deletion={deletion}
    >
      <PickerField form={form} name="time" mode="time" label={t('today.takenAt')} />
      {settings.mode === 'bedtime' && !doseLog && (
        <Text variant="caption" color="textMuted">
          {t('history.dose.afterMidnight', { weekday: formatDate(date, 'weekday') })}
        </Text>
      )}
      <DoseField form={form} name="doseMcg" label={t('history.dose.amount')} />
    </FormSheet>
  );
}
