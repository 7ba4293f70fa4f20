import { StyleSheet, View } from 'react-native';

/** Two items at opposite ends of a row; the second wraps when they do not fit. */
export function CardHeader({ children }) {
  return <View style={styles.header}>{children}</View>;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
});
