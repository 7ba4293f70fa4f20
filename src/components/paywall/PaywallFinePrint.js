import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActions } from '../../context/AppContext';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

function LinkButton(props) {
  return <Button variant="plain" isSmall {...props} />;
}

/** The renewal terms of `plan`, if there is one, above Restore, Terms and Privacy. */
export function PaywallFinePrint({ plan, canRestore, restoreButtonProps }) {
  const { t } = useTranslation();
  const { openModal } = useActions();
  return (
    <View>
      {plan && (
        <Text variant="small" color="textMuted" isCentered style={styles.renewalTerms}>
          {t(`paywall.plans.${plan.id}.renewal`, { price: plan.price })}
        </Text>
      )}
      <View style={styles.links}>
        {canRestore && <LinkButton label={t('paywall.restore')} {...restoreButtonProps} />}
        <LinkButton label={t('paywall.terms.link')} onPress={() => openModal('terms')} />
        <LinkButton label={t('paywall.privacy')} onPress={() => openModal('privacy')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  renewalTerms: { marginTop: 4 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 6 },
});
