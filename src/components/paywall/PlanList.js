import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLAN_IDS } from '../../constants/plans';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { LoadingState } from '../common/LoadingState';
import { RADIO_CARD_HEIGHT, RadioCard } from '../common/RadioCard';
import { getPlanDescription } from './planText';

export function PlanList({ plans, selectedPlan, onSelect, disabled }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('paywall.choosePlan')} style={styles.list}>
      {plans.map((plan) => (
        <RadioCard
          key={plan.id}
          title={t(`paywall.plans.${plan.id}.title`)}
          description={getPlanDescription(plan, t)}
          valueText={plan.price}
          isSelected={plan === selectedPlan}
          disabled={disabled}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

/** Has the height of the loaded list, so nothing moves when the plans arrive. */
export function PlanListSkeleton() {
  const { surfaceTint } = useTheme();
  return (
    <View style={styles.list}>
      {PLAN_IDS.map((planId) => (
        <View key={planId} style={[styles.skeletonRow, { backgroundColor: surfaceTint }]} />
      ))}
      <LoadingState style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  skeletonRow: { height: RADIO_CARD_HEIGHT, borderRadius: RADII.card },
});
