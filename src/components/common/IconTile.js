import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

/** @param {'neutral' | 'breakfast' | 'coffee' | 'mineral' | 'danger'} [props.tone] */
export function IconTile({ icon, tone = 'neutral' }) {
  const theme = useTheme();
  const { foreground, background } =
    tone === 'danger' ? { foreground: theme.danger, background: theme.dangerTint } : theme[tone];
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon name={icon} size={20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: RADII.tile,
  },
});
