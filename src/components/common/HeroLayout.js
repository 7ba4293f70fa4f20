import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SCREEN_MARGIN } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { FormScrollView } from './FormScrollView';
import { HeroGradient } from './HeroGradient';

// The gradient is horizontal, so the fixed strip behind the status bar joins the scrolling hero.
const GRADIENT_END = [1, 0];

/** A full screen: `hero` on green, `children` on a sheet over it, `footer` above the keyboard. */
export function HeroLayout({ hero, footer, children }) {
  const insets = useSafeAreaInsets();
  const sheetColor = { backgroundColor: useTheme().surface };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.container, sheetColor]}>
      <StatusBar style="light" />
      <HeroGradient end={GRADIENT_END} style={{ height: insets.top }} />
      <FormScrollView
        bounces={false}

        contentContainerStyle={styles.scrollContent}
      >
        <HeroGradient end={GRADIENT_END} style={styles.hero}>
          {hero}
        </HeroGradient>
        <View style={[styles.sheet, sheetColor]}>{children}</View>
      </FormScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) }]}>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  hero: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: RADII.sheet },
  sheet: {
    flexGrow: 1,
    gap: 16,
    marginTop: -RADII.sheet,
    paddingTop: 26,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 12,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  footer: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingTop: 10 },
});
