import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, RADII } from '../../constants/theme';
import { useColor } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color, background = 'surfaceTint', style, ...props }) {
  const backgroundColor = useColor(background);
  return (
    <Touchable aria-label={label} style={[styles.button, { backgroundColor }, style]} {...props}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.pill,
  },
});
