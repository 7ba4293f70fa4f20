import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { WarningNote } from '../../components/settings/WarningNote';
import { useFormatter } from '../../context/AppContext';
import { useCurrentModal } from '../../context/ModalContext';
import { useBackupPicker } from '../../hooks/useBackupPicker';
import { formatBackupPath } from '../../i18n/formatBackupPath';
import { MAX_BACKUP_SIZE_MB } from '../../storage/backupFile';

/** Takes the result of `pickBackup` for an invalid file. */
export function RestoreErrorSheet({ fileName, error }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [openBackupPicker, isPicking] = useBackupPicker(useCurrentModal().close);
  const { reason, path } = error;

  const pickButton = (
    <Button label={t('backup.error.pickAnother')} isBusy={isPicking} onPress={openBackupPicker} />
  );
  return (
    <Sheet title={t('backup.error.title')} subtitle={fileName} footer={pickButton}>
      <WarningNote message={t(`backup.error.reason.${reason}`, { max: MAX_BACKUP_SIZE_MB })}>
        {path.length > 0 && <Text variant="bodyStrong">{formatBackupPath(path, formatter)}</Text>}
      </WarningNote>
      <Text color="textMuted" isCentered>
        {t('backup.error.unchanged')}
      </Text>
    </Sheet>
  );
}
