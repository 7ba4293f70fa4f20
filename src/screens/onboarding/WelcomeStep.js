import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FeatureList } from '../../components/common/FeatureList';
import { HeroLayout } from '../../components/common/HeroLayout';
import { Logo } from '../../components/common/Logo';
import { Text } from '../../components/common/Text';
import { useBackupPicker } from '../../hooks/useBackupPicker';

const FEATURE_ICONS = { mark: 'checkmark-circle', log: 'flask', privacy: 'lock-closed' };
const MIN_TALL_SCREEN_HEIGHT = 780;

export function WelcomeStep({ onAccept }) {
  const { t } = useTranslation();
  const [openBackupPicker, isPicking] = useBackupPicker();
  const { height, fontScale } = useWindowDimensions();
  // On a short screen the disclaimer comes first, so that it is visible beside its Accept button.
  const isTall = height / fontScale >= MIN_TALL_SCREEN_HEIGHT;

  const hero = (
    <View style={[styles.hero, isTall && styles.tallHero]}>
      <Logo size={isTall ? 96 : 56} color="onHero" />
      <Text role="heading" variant="display" color="onHero" maxFontSizeMultiplier={1.3}>
        {t('common.appName')}
      </Text>
      <Text variant="lead" color="onHeroMuted" maxFontSizeMultiplier={1.5} isCentered>
        {t('onboarding.tagline')}
      </Text>
    </View>
  );
  const disclaimer = (
    <Card tone="neutral" style={styles.disclaimer}>
      <Text variant="bodyStrong" color="primary">
        {t('onboarding.disclaimerTitle')}
      </Text>
      <Text>{t('onboarding.disclaimer')}</Text>
    </Card>
  );
  const footer = (
    <>
      <Button label={t('onboarding.accept')} onPress={onAccept} />
      <Button
        label={t('backup.restore.action')}
        variant="plain"
        isSmall
        isBusy={isPicking}
        onPress={openBackupPicker}
      />
    </>
  );

  return (
    <HeroLayout hero={hero} footer={footer}>
      {!isTall && disclaimer}
      <FeatureList
        keyPrefix="onboarding.features"
        iconsByFeature={FEATURE_ICONS}
        rowStyle={styles.feature}
      />
      {isTall && disclaimer}
    </HeroLayout>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 4, paddingVertical: 20 },
  tallHero: { paddingTop: 44, paddingBottom: 36 },
  feature: { paddingVertical: 6 },
  disclaimer: { gap: 2 },
});
