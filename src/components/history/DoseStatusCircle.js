import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** Filled when marked, dashed when not, and outlined for the current dose date. */
export function DoseStatusCircle({ doseStatus, isCurrent, size, children }) {
  const theme = useTheme();
  const statusStyle = {
    marked: { backgroundColor: isCurrent ? theme.primary : theme.band },
    notMarked: { borderWidth: 1, borderStyle: 'dashed', borderColor: theme.borderStrong },
    pending: { borderWidth: 2, borderColor: theme.primary },
  }[doseStatus];
  const sizeStyle = { width: size, height: size, borderRadius: size / 2 };
  return <View style={[styles.circle, sizeStyle, statusStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
