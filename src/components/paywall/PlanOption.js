import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { getPlanDescription } from './planText';

export const PLAN_OPTION_HEIGHT = 62;
const MIN_TEXT_WIDTH = 120;

/** The price wraps below the text when it is long or the font is large. */
function PlanSummary({ title, description, price }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.summary}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </View>
      <Text variant="button">{price}</Text>
    </View>
  );
}

export function PlanOption({ plan, isSelected, ...props }) {
  const { t } = useTranslation();
  const { primary, border, surfaceTint } = useTheme();
  const title = t(`paywall.plans.${plan.id}.title`);
  const description = getPlanDescription(t, plan);
  const selectionStyle = isSelected
    ? [styles.selected, { borderColor: primary, backgroundColor: surfaceTint }]
    : { borderColor: border };
  return (
    <Touchable
      role="radio"
      aria-label={`${title}, ${description}, ${plan.price}`}
      aria-checked={isSelected}
      style={[styles.option, selectionStyle]}
      {...props}
    >
      <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={22} />
      <PlanSummary title={title} description={description} price={plan.price} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: PLAN_OPTION_HEIGHT,
    paddingHorizontal: 15,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  // The padding shrinks by the added border width, so the content does not move.
  selected: { paddingHorizontal: 14, paddingVertical: 9, borderWidth: 2 },
  summary: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  text: { flexGrow: 1, flexShrink: 1 },
});
