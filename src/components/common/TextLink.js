import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A text button that takes only its text's height in the layout and keeps a full-size target. */
export function TextLink({ label, color = 'primary', ...props }) {
  return (
    <Touchable aria-label={label} style={styles.target} {...props}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, paddingVertical: 13, marginVertical: -13 },
});
