import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/** A heading with an icon and an optional `accessory` on the right, above its content. */
export function Section({ icon, title, accessory, color = 'primary', children, style }) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Icon name={icon} color={color} />
          <Text role="heading" aria-level={2} variant="section" color={color} style={styles.title}>
            {title}
          </Text>
        </View>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 9 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 4,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 8 },
  title: { flexShrink: 1 },
});
