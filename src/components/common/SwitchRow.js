import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

function SwitchTrack({ isOn }) {
  const theme = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  const thumbColor = isOn ? theme.onPrimary : theme.borderStrong;
  return (
    <View style={[styles.track, { backgroundColor: isOn ? theme.primary : theme.border }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
    </View>
  );
}

/** The whole row is the switch, which gives it a full-size target and one accessible name. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      accessory={<SwitchTrack isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill },
});
