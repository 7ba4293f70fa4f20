import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useServices } from '../../context/AppContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { HeroLayout } from '../common/HeroLayout';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

const STEP_NUMBERS = [1, 2, 3, 4];

/** An onboarding step. Its back arrow and Android Back both call `onBack`. */
export function StepLayout({ stepNumber, title, onBack, footer, children }) {
  const { t } = useTranslation();
  const { onHero, heroOverlay } = useTheme();
  const { backHandler } = useServices();
  useAnnouncement(title);

  useEffect(() => {
    const subscription = backHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [backHandler, onBack]);

  const hero = (
    <>
      <View style={styles.navigation}>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          color="onHero"
          background="transparent"
          onPress={onBack}
        />
        <View
          accessible
          role="progressbar"
          aria-label={t('onboarding.progress', { step: stepNumber, total: STEP_NUMBERS.length })}
          style={styles.progress}
        >
          {STEP_NUMBERS.map((number) => (
            <View
              key={number}
              style={[
                styles.segment,
                { backgroundColor: number <= stepNumber ? onHero : heroOverlay },
              ]}
            />
          ))}
        </View>
      </View>
      <Text
        role="heading"
        variant="largeHeading"
        color="onHero"
        maxFontSizeMultiplier={1.4}
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
    </>
  );
  return (
    <HeroLayout hero={hero} footer={footer}>
      {children}
    </HeroLayout>
  );
}

const styles = StyleSheet.create({
  navigation: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 14, marginLeft: -8 },
  progress: { flex: 1, flexDirection: 'row', gap: 6, marginRight: 8 },
  segment: { flex: 1, height: 5, borderRadius: RADII.pill },
  title: { alignSelf: 'center', maxWidth: 280, marginTop: 18, marginBottom: 34 },
});
