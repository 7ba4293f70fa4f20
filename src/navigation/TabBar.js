import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { MIN_TARGET_SIZE, RADII, TAB_BAR_HEIGHT } from '../constants/theme';
import { useTabBarOffset } from '../hooks/useTabBarOffset';
import { useTheme } from '../hooks/useTheme';
import { TABS } from './tabs';

// iOS maps the tab role to no trait, so VoiceOver would read a tab as plain text.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function TabButton({ name, isActive, onPress }) {
  const { t } = useTranslation();
  const { activeTab } = useTheme();
  const label = t(`common.tabs.${name}`);
  const color = isActive ? 'onActiveTab' : 'onTabBar';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isActive}
      // Five labels leave no room to scale; iOS enlarges one on a long press instead.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.tab, { backgroundColor: isActive ? activeTab : 'transparent' }]}
    >
      <Icon name={TABS[name].icon} size={21} color={color} />
      <Text
        variant="smallStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation }) {
  const { background, tabBar, floatingShadow } = useTheme();
  return (
    <View style={[styles.container, { paddingBottom: useTabBarOffset() }]}>
      <LinearGradient
        colors={[`${background}00`, background]}
        locations={[0, 0.6]}
        style={[StyleSheet.absoluteFill, styles.fade]}
      />
      <View
        role="tablist"
        style={[styles.bar, { backgroundColor: tabBar, boxShadow: floatingShadow }]}
      >
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name}
            isActive={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: 20,
    paddingHorizontal: 14,
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
  bar: { flexDirection: 'row', height: TAB_BAR_HEIGHT, padding: 7, borderRadius: RADII.pill },
  // Sized from its label, so that a long label keeps clear of the pill's edge.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
  label: { fontSize: 11, lineHeight: 14 },
});
