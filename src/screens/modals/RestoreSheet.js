import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { EntryCountList } from '../../components/settings/EntryCountList';
import { WarningNote } from '../../components/settings/WarningNote';
import { useActions, useAppState, useFormatter } from '../../context/AppContext';
import { useCurrentModal } from '../../context/ModalContext';
import { countEntries } from '../../domain/countEntries';
import { getCalendarDate } from '../../domain/dates';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Takes the result of `pickBackup` for a valid file. */
export function RestoreSheet({ fileName, exportedAt, data, storedCounts }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { restoreBackup, showToast } = useActions();
  const modal = useCurrentModal();
  // Read once: the restore changes the status while this sheet is still visible.
  const [hasStoredData] = useState(useAppState((state) => state.status !== 'onboarding'));
  const [restoreAndClose, isRestoring] = useAsyncAction(async () => {
    await restoreBackup(data);
    modal.close();
    showToast('success', t('backup.restore.done'));
  }, 'backup.restore.failed');

  const subtitle = t('backup.restore.savedAt', {
    date: formatDate(getCalendarDate(exportedAt), 'longWithYear'),
    time: formatTime(exportedAt),
  });
  const restoreButton = (
    <Button
      label={hasStoredData ? t('backup.restore.replace') : t('backup.restore.confirm')}
      variant={hasStoredData ? 'danger' : 'primary'}
      isBusy={isRestoring}
      onPress={restoreAndClose}
    />
  );
  return (
    <Sheet title={t('backup.restore.title')} subtitle={subtitle} footer={restoreButton}>
      {hasStoredData && <WarningNote message={t('backup.restore.warning')} />}
      <EntryCountList counts={countEntries(data)} storedCounts={storedCounts} />
      <Text variant="caption" color="textMuted" isCentered>
        {fileName}
      </Text>
    </Sheet>
  );
}
