import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { Text } from './Text';

/** A tab's centred title. `action` is an optional IconButton on the right. */
export function ScreenHeader({ title, subtitle, action }) {
  return (
    <View style={action && styles.withAction}>
      <Text role="heading" variant="title" color="primary" maxFontSizeMultiplier={1.5} isCentered>
        {title}
      </Text>
      <Text variant="caption" color="textMuted" isCentered>
        {subtitle}
      </Text>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  withAction: { paddingHorizontal: MIN_TARGET_SIZE + 4 },
  action: { position: 'absolute', top: 0, right: 0 },
});
