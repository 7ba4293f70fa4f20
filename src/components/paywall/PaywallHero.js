import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentModal } from '../../context/ModalContext';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { IconButton } from '../common/IconButton';
import { Logo } from '../common/Logo';
import { ModalTitle } from '../common/ModalTitle';

export function PaywallHero() {
  const { t } = useTranslation();
  const modal = useCurrentModal();
  const isCompact = useIsCompactLayout();
  return (
    <View style={[styles.hero, isCompact && styles.compactHero]}>
      <Logo size={48} color="onHero" />
      <ModalTitle variant="title" color="onHero" maxFontSizeMultiplier={1.3} isCentered>
        {t('paywall.title')}
      </ModalTitle>
      <IconButton
        icon="close"
        label={t('common.close')}
        color="onHero"
        background="transparent"
        onPress={modal.close}
        style={styles.closeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 8, paddingVertical: 26 },
  compactHero: { gap: 2, paddingVertical: 16 },
  closeButton: { position: 'absolute', top: 14, right: -8 },
});
