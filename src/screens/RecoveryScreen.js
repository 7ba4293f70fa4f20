import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { useActions, useAppState } from '../context/AppContext';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useBackupPicker } from '../hooks/useBackupPicker';

export function RecoveryScreen() {
  const { t } = useTranslation();
  const actions = useActions();
  const recoveryReason = useAppState((state) => state.recoveryReason);
  const [retryLaunch, isRetrying] = useAsyncAction(actions.retryLaunch, 'recovery.retryFailed');
  const [shareRawData, isSharing] = useAsyncAction(actions.shareRawData, 'errors.shareFailed');
  const [openBackupPicker, isPicking] = useBackupPicker();

  return (
    <Screen>
      <EmptyState
        icon="file-tray-full-outline"
        title={t('recovery.title')}
        message={t(`recovery.reason.${recoveryReason}`)}
      >
        <View style={styles.actions}>
          <Button label={t('common.retry')} isBusy={isRetrying} onPress={retryLaunch} />
          <Button
            label={t('recovery.shareRawData')}
            icon="share-outline"
            variant="outline"
            isBusy={isSharing}
            onPress={shareRawData}
          />
          <Button
            label={t('backup.restore.action')}
            variant="plain"
            isBusy={isPicking}
            onPress={openBackupPicker}
          />
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: 'stretch', gap: 10 },
});
