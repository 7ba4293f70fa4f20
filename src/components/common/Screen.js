import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, TAB_BAR_HEIGHT } from '../../constants/theme';
import { useTabBarOffset } from '../../hooks/useTabBarOffset';
import { useTheme } from '../../hooks/useTheme';

/** The padding that keeps a tab's scrolling content clear of the floating tab bar. */
export function useScreenPadding() {
  const paddingBottom = useTabBarOffset() + TAB_BAR_HEIGHT + SCREEN_MARGIN;
  return { paddingTop: 16, paddingHorizontal: SCREEN_MARGIN, paddingBottom };
}

/** A tab's background and top safe area, for a screen that renders its own list. */
export function ScreenFrame({ children }) {
  const { top } = useSafeAreaInsets();
  const { background } = useTheme();
  return (
    <View style={[styles.frame, { paddingTop: top, backgroundColor: background }]}>{children}</View>
  );
}

/** A scrolling tab screen. `backdrop` is drawn behind the content. */
export function Screen({ backdrop, children }) {
  const padding = useScreenPadding();
  return (
    <ScreenFrame>
      {backdrop}
      <ScrollView contentContainerStyle={[styles.content, padding]}>{children}</ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, gap: 18 },
});
