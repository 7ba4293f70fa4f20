import { useTranslation } from 'react-i18next';
import { DoseField } from '../../components/common/fields/DoseField';
import { Field } from '../../components/common/fields/Field';
import { NoteField } from '../../components/common/fields/NoteField';
import { PickerField } from '../../components/common/fields/PickerField';
import { TextField } from '../../components/common/fields/TextField';
import { FormSheet } from '../../components/common/FormSheet';
import { Text } from '../../components/common/Text';
import { ResultingDoseNotice } from '../../components/doseChanges/ResultingDoseNotice';
import { useActions, useAppState, useFormatter } from '../../context/AppContext';
import { useCurrentModal } from '../../context/ModalContext';
import { removeDoseChange } from '../../domain/doseChanges';
import { useDoseChangeForm } from '../../hooks/useDoseChangeForm';

/** Editable only for the earliest change; any other follows from the change before it. */
function PreviousDoseField({ form }) {
  const { t } = useTranslation();
  const { formatDate, formatDose } = useFormatter();
  const label = t('doseChanges.form.previousDose');
  if (!form.precedingChange) {
    return <TextField form={form} name="fromMcg" label={label} unit="µg" isNumeric />;
  }
  const { date, toMcg } = form.precedingChange;
  return (
    <Field label={label}>
      <Text variant="lead">
        {t('doseChanges.doseSince', { dose: formatDose(toMcg), date: formatDate(date) })}
      </Text>
    </Field>
  );
}

/** Edits `doseChange`, or adds a change; `date` preselects that field. */
export function DoseChangeFormSheet({ doseChange, date: initialDate }) {
  const { t } = useTranslation();
  const { formatDose } = useFormatter();
  const { deleteDoseChange, saveDoseChange } = useActions();
  const modal = useCurrentModal();
  const doseAfterDeletionMcg = useAppState(
    (state) => removeDoseChange(state, doseChange?.id).settings.currentDoseMcg,
  );
  const form = useDoseChangeForm({
    doseChange,
    initialDate,
    onSubmit: async (fields) => {
      await saveDoseChange(fields);
      modal.close();
    },
  });

  const deletion = doseChange && {
    label: t('doseChanges.form.delete'),
    title: t('doseChanges.form.deleteTitle'),
    message: t('doseChanges.form.deleteMessage', { dose: formatDose(doseAfterDeletionMcg) }),
    onDelete: () => deleteDoseChange(doseChange.id),
  };
  return (
    <FormSheet
      title={doseChange ? t('doseChanges.form.editTitle') : t('doseChanges.add')}
      form={form}
      submitLabel={t('doseChanges.form.save')}
      deletion={deletion}
    >
      <PickerField form={form} name="date" mode="date" label={t('doseChanges.form.date')} />
      <PreviousDoseField form={form} />
      <DoseField form={form} name="toMcg" label={t('doseChanges.form.newDose')} />
      <ResultingDoseNotice resultingDoseMcg={form.resultingDoseMcg} />
      <NoteField
        form={form}
        placeholder={t('doseChanges.form.notePlaceholder')}
        isOptional={!form.isAmountUnchanged}
      />
    </FormSheet>
  );
}
