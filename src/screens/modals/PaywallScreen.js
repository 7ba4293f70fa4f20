import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { HeroLayout } from '../../components/common/HeroLayout';
import { PaywallButton } from '../../components/paywall/PaywallButton';
import { PaywallHero } from '../../components/paywall/PaywallHero';
import { PaywallLinks } from '../../components/paywall/PaywallLinks';
import { PaywallNotice } from '../../components/paywall/PaywallNotice';
import { PlanList, PlanListSkeleton } from '../../components/paywall/PlanList';
import { ProFeatures } from '../../components/paywall/ProFeatures';
import { RenewalTerms } from '../../components/paywall/RenewalTerms';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useIsPro } from '../../hooks/useIsPro';
import { usePlans } from '../../hooks/usePlans';
import { usePurchase } from '../../hooks/usePurchase';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { useSlideInStyle } from '../../hooks/useSlideInStyle';

function getPaywallStatus({ isPro, isPending, plansStatus }) {
  if (isPro) return 'unlocked';
  return isPending ? 'pending' : plansStatus;
}

function PlanSection({ status, ...planListProps }) {
  if (status === 'loading') return <PlanListSkeleton />;
  return status === 'ready' ? <PlanList {...planListProps} /> : <PaywallNotice status={status} />;
}

export function PaywallScreen() {
  const slideInStyle = useSlideInStyle();
  const isCompact = useIsCompactLayout();
  const isPro = useIsPro();
  const { status: plansStatus, plans, reloadPlans } = usePlans();
  const { startPurchase, isPurchasing, isPending } = usePurchase();
  const [restorePurchases, isRestoring] = useRestorePurchases();
  const [selectedPlanId, setSelectedPlanId] = useState(null);

  const status = getPaywallStatus({ isPro, isPending, plansStatus });
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const isWaiting = status === 'loading' || isPurchasing || isRestoring;

  const renewalTerms = !isPro && <RenewalTerms plan={status === 'ready' ? selectedPlan : null} />;
  const links = (
    <PaywallLinks
      canRestore={!isPro && status !== 'unavailable'}
      restoreButtonProps={{ isBusy: isRestoring, disabled: isWaiting, onPress: restorePurchases }}
    />
  );
  const footer = (
    <>
      <PaywallButton
        status={status}
        plan={selectedPlan}
        isPurchasing={isPurchasing}
        disabled={isWaiting}
        onPurchase={startPurchase}
        onRetry={reloadPlans}
      />
      {!isCompact && renewalTerms}
      {!isCompact && links}
    </>
  );

  // The compact layout shows the prices first and keeps only the button in the footer.
  return (
    <Animated.View style={[StyleSheet.absoluteFill, slideInStyle]}>
      <HeroLayout hero={<PaywallHero />} footer={footer}>
        {!isCompact && <ProFeatures />}
        <PlanSection
          status={status}
          plans={plans}
          selectedPlan={selectedPlan}
          disabled={isWaiting}
          onSelect={setSelectedPlanId}
        />
        {isCompact && renewalTerms}
        {isCompact && <ProFeatures />}
        {isCompact && links}
      </HeroLayout>
    </Animated.View>
  );
}
