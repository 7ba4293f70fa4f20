import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export function WarningNote({ message, children }) {
  const { dangerTint } = useTheme();
  return (
    <View style={[styles.note, { backgroundColor: dangerTint }]}>
      <Icon name="alert-circle" size={22} color="danger" />
      <View style={styles.content}>
        <Text>{message}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 12, padding: CARD_PADDING, borderRadius: RADII.card },
  content: { flex: 1, gap: 6 },
});
