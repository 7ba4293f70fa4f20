import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @param {'radio' | 'checkbox'} [props.role] */
export function Chip({ label, icon, isSelected, role = 'radio', style, ...props }) {
  const theme = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, { backgroundColor: isSelected ? theme.primary : theme.chip }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="label" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
