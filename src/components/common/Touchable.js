import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a role, and the pressed and disabled styles. */
export function Touchable({ role = 'button', disabled, style, ...props }) {
  // A busy control's label is its progress message, so it keeps full contrast.
  const isDimmed = disabled && !props['aria-busy'];
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
