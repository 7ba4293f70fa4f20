import { useTranslation } from 'react-i18next';
import { useActions } from '../../context/AppContext';
import { useCurrentModal } from '../../context/ModalContext';
import { Button } from './Button';
import { Sheet } from './Sheet';

/**
 * A Sheet for a `useParsedForm` form, with its Save button and the discard confirmation.
 * @param {{ label: string, title: string, message: string, onDelete: () => Promise }} [props.deletion]
 *   Adds a delete button that asks first and closes the sheet afterwards.
 */
export function FormSheet({ form, submitLabel, deletion, children, ...sheetProps }) {
  const { t } = useTranslation();
  const { openModal } = useActions();
  const modal = useCurrentModal();

  function confirmDeletion() {
    openModal('confirm', {
      title: deletion.title,
      message: deletion.message,
      confirmLabel: deletion.label,
      onConfirm: async () => {
        await deletion.onDelete();
        modal.close();
      },
    });
  }

  const submitButton = (
    <Button
      label={submitLabel ?? t('common.save')}
      isBusy={form.isSubmitting}
      onPress={form.submit}
    />
  );
  return (
    <Sheet isDirty={form.isDirty} footer={submitButton} {...sheetProps}>
      {children}
      {deletion && (
        <Button
          label={deletion.label}
          icon="trash-outline"
          variant="plainDanger"
          isSmall
          onPress={confirmDeletion}
        />
      )}
    </Sheet>
  );
}
