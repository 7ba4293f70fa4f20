import { StyleSheet } from 'react-native';
import { RADII } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';

export function useInputBoxStyle({ isFocused, hasError }) {
  const theme = useTheme();
  const validBorderColor = isFocused ? theme.primary : theme.border;
  const borderColor = hasError ? theme.danger : validBorderColor;
  return [styles.box, { borderColor, backgroundColor: theme.background }];
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
});
