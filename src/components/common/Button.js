import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function getVariantColors(theme, variant) {
  return {
    primary: { backgroundColor: theme.primary, color: theme.onPrimary },
    outline: { borderColor: theme.border, color: theme.primary },
    tinted: { backgroundColor: theme.surfaceTint, borderColor: theme.border, color: theme.primary },
    plain: { color: theme.primary },
    danger: { backgroundColor: theme.danger, color: theme.onPrimary },
    plainDanger: { color: theme.danger },
    onHero: { backgroundColor: theme.onHero, color: theme.heroButtonText },
    meal: { backgroundColor: theme.breakfast.foreground, color: theme.onPrimary },
  }[variant];
}

export function Button({ label, icon, variant = 'primary', isSmall, isBusy, style, ...props }) {
  const variantColors = getVariantColors(useTheme(), variant);
  const { color, backgroundColor, borderColor = 'transparent' } = variantColors;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, isSmall && styles.small, { backgroundColor, borderColor }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && <Icon name={icon} size={isSmall ? 17 : 20} color={color} />}
      <Text
        variant={isSmall ? 'bodyStrong' : 'button'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 54,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  small: { minHeight: MIN_TARGET_SIZE + 2, paddingHorizontal: 10, borderRadius: RADII.field },
  label: { flexShrink: 1 },
});
