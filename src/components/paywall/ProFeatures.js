import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../common/ListRow';

const FEATURE_ICONS = { trend: 'analytics', comparison: 'swap-vertical', report: 'document-text' };

export function ProFeatures() {
  const { t } = useTranslation();
  return (
    <View>
      {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
        <ListRow
          key={feature}
          icon={icon}
          title={t(`paywall.features.${feature}.title`)}
          subtitle={t(`paywall.features.${feature}.text`)}
          style={styles.feature}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  feature: { paddingVertical: 7 },
});
