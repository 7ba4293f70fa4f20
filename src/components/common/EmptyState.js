import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Logo } from './Logo';
import { Text } from './Text';

/** Shows `icon`, or the app's mark without one. `children` holds the next action. */
export function EmptyState({ icon, title, message, children }) {
  const { surfaceTint } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: surfaceTint }]} />
        <View style={[styles.circle, { backgroundColor: surfaceTint }]}>
          {icon ? <Icon name={icon} size={56} /> : <Logo size={76} />}
        </View>
      </View>
      <Text role="heading" aria-level={2} variant="heading" color="primary" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 16 },
  illustration: { padding: 14, marginBottom: 20 },
  halo: { borderRadius: RADII.pill, opacity: 0.5 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 140,
    height: 140,
    borderRadius: RADII.pill,
  },
  message: { maxWidth: 320, marginTop: 8, marginBottom: 22 },
});
