import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Chip } from './Chip';

const TRACK_PADDING = 2;

/**
 * One choice from a few. The segments wrap when their labels do not fit on one line.
 * @param {{ value: unknown, label: string, accessibleLabel?: string }[]} props.options
 */
export function SegmentedControl({ label, options, value, onChange }) {
  const { chip } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: chip }]}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          aria-label={option.accessibleLabel ?? option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: MIN_TARGET_SIZE / 2 + TRACK_PADDING,
  },
  segment: { flexGrow: 1, paddingHorizontal: 8 },
});
