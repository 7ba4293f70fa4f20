import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useColor } from '../../hooks/useTheme';
import { Text } from './Text';

function Swatch({ color }) {
  return <View style={[styles.swatch, { backgroundColor: useColor(color) }]} />;
}

/** `label` after its symbol: `children`, or else a swatch of `color`. */
export function LegendItem({ color, label, children }) {
  return (
    <View style={styles.item}>
      {children ?? <Swatch color={color} />}
      <Text variant="small" color="textMuted" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 4 },
  swatch: { width: 10, height: 10, marginRight: 1, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
