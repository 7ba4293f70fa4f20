import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../common/AppIcon';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

export function NotificationPreview({ text, time }) {
  const { t } = useTranslation();
  return (
    <Card tone="neutral" style={styles.card}>
      <AppIcon />
      <View style={styles.content}>
        <Text variant="caption" color="textMuted">{`${t('common.appName')} · ${time}`}</Text>
        <Text variant="bodyStrong">{text}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: { flex: 1 },
});
