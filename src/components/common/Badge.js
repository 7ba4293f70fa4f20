import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useColor } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A small pill. `color`, `background` and `border` are theme token names or theme colours. */
export function Badge({
  label,
  icon,
  color = 'primary',
  background = 'surfaceTint',
  border = 'transparent',
  style,
}) {
  const colors = { backgroundColor: useColor(background), borderColor: useColor(border) };
  return (
    <View style={[styles.badge, colors, style]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="smallStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
