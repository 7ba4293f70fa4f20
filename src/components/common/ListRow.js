import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row with an icon tile. With `onPress` it is a button, and `accessory` defaults to a chevron. */
export function ListRow({ icon, tone, title, subtitle, accessory, onPress, style, ...props }) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {accessory ?? (onPress && <Icon name="chevron-forward" size={17} color="textMuted" />)}
    </>
  );
  if (!onPress) {
    return (
      <View style={[styles.row, style]} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={[styles.row, style]}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 10 },
  text: { flex: 1 },
});
