import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../common/Text';

/** Without a `plan` another sentence fills the line, so the button above it does not move. */
export function RenewalTerms({ plan }) {
  const { t } = useTranslation();
  return (
    <Text variant="small" color="textMuted" isCentered style={styles.text}>
      {plan
        ? t(`paywall.plans.${plan.id}.renewal`, { price: plan.price })
        : t('common.freeLogging')}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: 4 },
});
