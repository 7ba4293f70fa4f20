import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActions } from '../../context/AppContext';
import { Button } from '../common/Button';

function LinkButton(props) {
  return <Button variant="plain" isSmall {...props} />;
}

export function PaywallLinks({ canRestore, restoreButtonProps }) {
  const { t } = useTranslation();
  const { openModal } = useActions();
  return (
    <View style={styles.links}>
      {canRestore && <LinkButton label={t('paywall.restore')} {...restoreButtonProps} />}
      <LinkButton label={t('paywall.terms.link')} onPress={() => openModal('terms')} />
      <LinkButton label={t('paywall.privacy')} onPress={() => openModal('privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 6 },
});
