import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NoteField } from '../../components/common/fields/NoteField';
import { PickerField } from '../../components/common/fields/PickerField';
import { FormSheet } from '../../components/common/FormSheet';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { LabFormButtons } from '../../components/labs/LabFormButtons';
import { LabStatements } from '../../components/labs/LabStatements';
import { LabUnitField } from '../../components/labs/LabUnitField';
import { LabValueField } from '../../components/labs/LabValueField';
import { ReferenceRangeField } from '../../components/labs/ReferenceRangeField';
import { TypicalRange } from '../../components/labs/TypicalRange';
import { LAB_TESTS } from '../../constants/labs';
import { useActions, useFormatter } from '../../context/AppContext';
import { useCurrentModal } from '../../context/ModalContext';
import { useLabForm } from '../../hooks/useLabForm';
import { formatLabResult } from '../../i18n/entryText';

/** Edits `labResult`, or adds a result; `test` and `date` preselect those fields. */
export function LabFormSheet({ labResult, date: initialDate, test: initialTest = 'TSH' }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { deleteLabResult, saveLabResult, showToast } = useActions();
  const modal = useCurrentModal();
  const shouldAddAnotherRef = useRef(false);
  const form = useLabForm({ labResult, initialTest, initialDate, onSubmit: saveResult });
  const [test, unit] = useWatch({ control: form.control, name: ['test', 'unit'] });

  async function saveResult(fields) {
    await saveLabResult(fields);
    showToast('success', t('labs.form.saved', { result: formatLabResult(fields, formatter) }));
    if (shouldAddAnotherRef.current) form.startNextResult(fields);
    else modal.close();
  }

  function submitForm({ shouldAddAnother }) {
    shouldAddAnotherRef.current = shouldAddAnother;
    form.submit();
  }

  const deletion = labResult && {
    label: t('labs.form.delete'),
    title: t('labs.form.deleteTitle'),
    message: t('labs.form.deleteMessage', {
      result: formatLabResult(labResult, formatter),
      date: formatter.formatDate(labResult.date),
    }),
    onDelete: () => deleteLabResult(labResult.id),
  };
  return (
    <FormSheet
      title={labResult ? t('labs.form.editTitle') : t('labs.add')}
      form={form}
      deletion={deletion}
      footer={
        <LabFormButtons
          canAddAnother={!labResult}
          isBusy={form.isSubmitting}
          onSubmit={submitForm}
        />
      }
    >
      <SegmentedControl
        label={t('labs.form.test')}
        options={LAB_TESTS.map((value) => ({ value, label: t(`labs.names.${value}`) }))}
        value={test}
        onChange={form.selectTest}
      />
      <LabValueField form={form} />
      <LabUnitField test={test} selectedUnit={unit} onSelect={form.selectUnit} />
      <ReferenceRangeField form={form} test={test} unit={unit} labResultId={labResult?.id} />
      <PickerField form={form} name="date" mode="date" label={t('labs.form.date')} />
      <NoteField form={form} placeholder={t('labs.form.notePlaceholder')} />
      <TypicalRange test={test} unit={unit} />
      {!labResult && <LabStatements test={test} />}
    </FormSheet>
  );
}
