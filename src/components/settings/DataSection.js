import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useActions } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBackupPicker } from '../../hooks/useBackupPicker';
import { useTheme } from '../../hooks/useTheme';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

function AsyncActionRow({ isBusy, ...rowProps }) {
  const { primary } = useTheme();
  const accessory = isBusy ? <ActivityIndicator aria-hidden color={primary} /> : null;
  return <ListRow aria-busy={isBusy} accessory={accessory} {...rowProps} />;
}

export function DataSection() {
  const { t } = useTranslation();
  const actions = useActions();
  const [shareBackup, isSharing] = useAsyncAction(actions.shareBackup, 'errors.shareFailed');
  const [openBackupPicker, isPicking] = useBackupPicker();

  return (
    <Section icon="folder-outline" title={t('backup.title')}>
      <ListGroup>
        <AsyncActionRow
          icon="share"
          title={t('backup.save.action')}
          subtitle={t('backup.save.summary')}
          isBusy={isSharing}
          onPress={shareBackup}
        />
        <AsyncActionRow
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
