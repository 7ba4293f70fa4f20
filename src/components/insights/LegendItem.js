import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useColor } from '../../hooks/useTheme';
import { Text } from '../common/Text';

export function LegendItem({ color, label }) {
  return (
    <View style={styles.item}>
      <View style={[styles.swatch, { backgroundColor: useColor(color) }]} />
      <Text variant="small" color="textMuted" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 5 },
  swatch: { width: 10, height: 10, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
