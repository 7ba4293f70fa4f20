import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** @param {'breakfast' | 'coffee' | 'mineral' | 'neutral'} [props.tone] Tints the card. */
export function Card({ tone, style, ...props }) {
  const theme = useTheme();
  const colors = tone
    ? { backgroundColor: theme[tone].background, borderColor: theme[tone].track }
    : { backgroundColor: theme.surface, borderColor: theme.border, boxShadow: theme.cardShadow };
  return <View style={[styles.card, colors, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, borderRadius: RADII.card, borderWidth: 1 },
});
