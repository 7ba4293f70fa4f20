import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Divider } from './Divider';
import { Section } from './Section';

/**
 * One row's part of a card in a virtualized list, where no view can wrap the whole group. The
 * first segment also shows the group's `icon` and `title`.
 */
export function ListGroupSegment({ icon, title, isFirst, isLast, children }) {
  const { surface, border } = useTheme();
  const colors = { backgroundColor: surface, borderColor: border };
  return (
    <>
      {isFirst && <Section icon={icon} title={title} style={styles.heading} />}
      <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, colors]}>
        {!isFirst && <Divider />}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 18, paddingBottom: 9 },
  segment: { paddingHorizontal: CARD_PADDING, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
