import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Chevron } from './Chevron';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

function ActionIndicator({ isBusy }) {
  const { primary } = useTheme();
  if (isBusy) return <ActivityIndicator aria-hidden color={primary} />;
  return <Chevron />;
}

/** A row with an icon tile. With `onPress` it is a button, and `accessory` defaults to a chevron. */
export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  accessory,
  isBusy,
  onPress,
  style,
  ...props
}) {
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
      {accessory ?? (onPress && <ActionIndicator isBusy={isBusy} />)}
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
      aria-busy={isBusy}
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
