import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

export function Banner({ icon, title, message, actionLabel, onAction }) {
  const { foreground } = useTheme().breakfast;
  return (
    <Card tone="breakfast" style={styles.banner}>
      <Icon name={icon} size={22} color={foreground} />
      <View style={styles.content}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted" style={styles.message}>
          {message}
        </Text>
        <TextLink label={actionLabel} color={foreground} onPress={onAction} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 12 },
  content: { flex: 1 },
  message: { marginTop: 2, marginBottom: 8 },
});
