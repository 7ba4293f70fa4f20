import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useRevealView } from '../FormScrollView';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function FieldError({ message }) {
  const viewRef = useRef(null);
  const revealView = useRevealView();
  useAnnouncement(message);

  useEffect(() => {
    if (message) revealView(viewRef);
  }, [message, revealView]);

  if (!message) return null;
  return (
    <View ref={viewRef} collapsable={false} style={styles.row}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text role="alert" variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  message: { flex: 1 },
});
