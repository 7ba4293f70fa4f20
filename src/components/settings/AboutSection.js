import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import packageJson from '../../../package.json';
import { useActions, useServices } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Logo } from '../common/Logo';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

export function AboutSection() {
  const { t } = useTranslation();
  const { review } = useServices();
  const { openModal, showToast } = useActions();
  const [openStorePage] = useAsyncAction(async () => {
    const hasOpened = await review.openStorePage();
    if (!hasOpened) showToast('error', t('about.rate.failed'));
  });

  return (
    <Section icon="information-circle-outline" title={t('about.title')}>
      <ListGroup>
        <ListRow
          icon="library"
          title={t('about.sources.title')}
          subtitle={t('about.sources.summary')}
          onPress={() => openModal('medicalSources')}
        />
        <ListRow
          icon="information-circle"
          title={t('about.disclaimer.title')}
          subtitle={t('about.disclaimer.summary')}
          onPress={() => openModal('disclaimer')}
        />
        <ListRow
          icon="lock-closed"
          title={t('about.privacy.title')}
          subtitle={t('onboarding.features.privacy.text')}
          onPress={() => openModal('privacy')}
        />
        <ListRow icon="star" title={t('about.rate.title')} onPress={openStorePage} />
      </ListGroup>
      <View style={styles.version}>
        <Logo size={36} color="bandStrong" />
        <Text variant="caption" color="textMuted" isCentered>
          {t('about.version', { version: packageJson.version })}
        </Text>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: 4, paddingTop: 14 },
});
