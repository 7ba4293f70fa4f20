import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';
import { ENTRY_APPEARANCE } from './entryAppearance';

/** @param {'labResult' | 'doseChange'} props.entryType */
export function EntryMarker({ entryType, style }) {
  const theme = useTheme();
  const { icon, tone } = ENTRY_APPEARANCE[entryType];
  const colors = { backgroundColor: theme[tone].foreground, borderColor: theme.surface };
  return (
    <View style={[styles.marker, colors, style]}>
      <Icon name={icon} size={10} color="surface" />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 18,
    height: 18,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
