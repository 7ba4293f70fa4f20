import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { HeroGradient } from './HeroGradient';
import { Text } from './Text';

/** A green card for a screen's main figure, with an optional `accessory` beside its title. */
export function HeroCard({ title, accessory, children }) {
  return (
    <HeroGradient style={styles.card}>
      <View style={styles.header}>
        <Text color="onHeroMuted" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </HeroGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 18, borderRadius: RADII.card },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  title: { flexGrow: 1, flexShrink: 1 },
});
