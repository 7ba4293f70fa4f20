import { StyleSheet } from 'react-native';
import { FeatureList } from '../common/FeatureList';

const FEATURE_ICONS = { trend: 'analytics', comparison: 'swap-vertical', report: 'document-text' };

export function ProFeatures() {
  return (
    <FeatureList
      keyPrefix="paywall.features"
      iconsByFeature={FEATURE_ICONS}
      rowStyle={styles.feature}
    />
  );
}

const styles = StyleSheet.create({
  feature: { paddingVertical: 7 },
});
