import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { TextField } from '../../components/common/fields/TextField';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { WarningNote } from '../../components/settings/WarningNote';
import { useActions } from '../../context/AppContext';
import { useCurrentModal } from '../../context/ModalContext';
import { DELETE_KEYWORD, parseDeleteConfirmation } from '../../domain/deleteConfirmation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useParsedForm } from '../../hooks/useParsedForm';

export function DeleteAllSheet() {
  const { t } = useTranslation();
  const actions = useActions();
  const modal = useCurrentModal();
  const [shareBackup, isSharing] = useAsyncAction(actions.shareBackup, 'errors.shareFailed');
  const form = useParsedForm({
    defaultValues: { confirmation: '' },
    parsers: { confirmation: parseDeleteConfirmation },
    onSubmit: async () => {
      await actions.deleteAllData();
      modal.close();
      actions.showToast('success', t('backup.deleteAll.done'));
    },
    failureMessageKey: 'backup.deleteAll.failed',
  });

  const deleteButton = (
    <Button
      label={t('backup.deleteAll.action')}
      variant="danger"
      isBusy={form.isSubmitting}
      onPress={form.submit}
    />
  );
  return (
    <Sheet title={t('backup.deleteAll.title')} footer={deleteButton}>
      <WarningNote message={t('backup.deleteAll.warning')} />
      <Text color="textMuted">{t('backup.deleteAll.kept')}</Text>
      <Button
        label={t('backup.deleteAll.saveFirst')}
        icon="share-outline"
        variant="outline"
        isSmall
        isBusy={isSharing}
        onPress={shareBackup}
      />
      <TextField
        form={form}
        name="confirmation"
        label={t('backup.deleteAll.label', { keyword: DELETE_KEYWORD })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Sheet>
  );
}
