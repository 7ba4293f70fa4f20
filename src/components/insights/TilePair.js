import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTheme } from '../../hooks/useTheme';

/** Two tinted tiles side by side, or stacked in a compact layout. */
export function TilePair({ first, second }) {
  const isCompact = useIsCompactLayout();
  const { surfaceTint } = useTheme();
  const tileStyle = [styles.tile, !isCompact && styles.column, { backgroundColor: surfaceTint }];
  return (
    <View style={[styles.pair, !isCompact && styles.row]}>
      <View accessible style={tileStyle}>
        {first}
      </View>
      <View accessible style={tileStyle}>
        {second}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 8 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  tile: { gap: 2, paddingHorizontal: 12, paddingVertical: 10, borderRadius: RADII.field },
});
