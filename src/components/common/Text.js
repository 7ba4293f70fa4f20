import { StyleSheet, Text as NativeText } from 'react-native';
import { TEXT_VARIANTS } from '../../constants/theme';
import { useColor } from '../../hooks/useTheme';

export const MAX_FONT_SCALE = 2;

/** `variant` is a key of TEXT_VARIANTS; `color` is a theme token name or a colour from the theme. */
export function Text({ variant = 'body', color = 'text', isCentered, isTabular, style, ...props }) {
  const colorValue = useColor(color);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        { color: colorValue },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
