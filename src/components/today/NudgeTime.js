import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState, useFormatter } from '../../context/AppContext';
import { planWaitNudge } from '../../notifications/buildNotificationPlan';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** The time of the planned waitNudge; renders nothing without one. */
export function NudgeTime({ now }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const isPermitted = useAppState((state) => state.notificationPermission === 'granted');
  const fireAt = useAppState((state) => planWaitNudge(state, now)?.fireAt);
  if (!isPermitted || !fireAt) return null;

  return (
    <View style={styles.row}>
      <Icon name="notifications-outline" size={14} color="textMuted" />
      <Text variant="caption" color="textMuted">
        {t('today.noticeAt', { time: formatTime(fireAt) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
