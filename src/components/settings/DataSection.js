import { useTranslation } from 'react-i18next';
import { useActions } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBackupPicker } from '../../hooks/useBackupPicker';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function DataSection() {
  const { t } = useTranslation();
  const actions = useActions();
  const [shareBackup, isSharing] = useAsyncAction(actions.shareBackup, 'errors.shareFailed');
  const [openBackupPicker, isPicking] = useBackupPicker();

  return (
    <Section icon="folder-outline" title={t('backup.title')}>
      <ListGroup>
        <ListRow
          icon="share"
          title={t('backup.save.action')}
          subtitle={t('backup.save.summary')}
          isBusy={isSharing}
          onPress={shareBackup}
        />
        <ListRow
          icon="download"
          title={t('backup.restore.action')}
          subtitle={t('backup.restore.summary')}
          isBusy={isPicking}
          onPress={openBackupPicker}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title={t('backup.deleteAll.action')}
          onPress={() => actions.openModal('deleteAll')}
        />
      </ListGroup>
    </Section>
  );
}
