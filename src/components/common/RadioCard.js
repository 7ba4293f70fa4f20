import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const RADIO_CARD_HEIGHT = 62;
const MIN_TEXT_WIDTH = 120;

/** One option of a radio group. `valueText` wraps below the text when it does not fit beside it. */
export function RadioCard({ title, description, valueText, isSelected, ...props }) {
  const { primary, border, surfaceTint } = useTheme();
  const { fontScale } = useWindowDimensions();
  const selectionStyle = isSelected
    ? [styles.selected, { borderColor: primary, backgroundColor: surfaceTint }]
    : { borderColor: border };
  return (
    <Touchable
      role="radio"
      aria-label={[title, description, valueText].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      style={[styles.card, selectionStyle]}
      {...props}
    >
      <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={22} />
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        </View>
        {Boolean(valueText) && <Text variant="button">{valueText}</Text>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: RADIO_CARD_HEIGHT,
    paddingHorizontal: 15,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  // The padding shrinks by the added border width, so the content does not move.
  selected: { paddingHorizontal: 14, paddingVertical: 9, borderWidth: 2 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  text: { flexGrow: 1, flexShrink: 1 },
});
