import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components/common/fields/PickerField';
import { FormSheet } from '../../components/common/FormSheet';
import { useCurrentModal } from '../../context/ModalContext';
import { parseHistoryDate } from '../../domain/history';
import { useParsedForm } from '../../hooks/useParsedForm';

/** The date needs confirming because the iOS picker also reports each turn of its year wheel. */
export function DateJumpSheet({ initialDate, maximumDate, onSelect }) {
  const { t } = useTranslation();
  const modal = useCurrentModal();
  const form = useParsedForm({
    defaultValues: { date: initialDate },
    parsers: { date: (date) => parseHistoryDate(date, maximumDate) },
    onSubmit: ({ date }) => {
      modal.close();
      onSelect(date);
    },
  });
  return (
    <FormSheet
      title={t('history.dateJump.title')}
      submitLabel={t('history.dateJump.submit')}
      form={form}
      isDirty={false}
    >
      <PickerField
        form={form}
        name="date"
        mode="date"
        label={t('history.dateJump.date')}
        isInitiallyOpen
      />
    </FormSheet>
  );
}
