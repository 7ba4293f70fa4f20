import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** A large figure followed by its unit, which a screen reader reads as one element. */
export function Measurement({ value, unit, isOnHero }) {
  return (
    <View accessible style={styles.row}>
      <Text
        variant={isOnHero ? 'display' : 'title'}
        color={isOnHero ? 'onHero' : 'primary'}
        maxFontSizeMultiplier={1.5}
        style={styles.value}
      >
        {value}
      </Text>
      <Text color={isOnHero ? 'onHeroMuted' : 'textMuted'}>{unit}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: 7,
  },
  value: { flexShrink: 1 },
});
