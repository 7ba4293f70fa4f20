import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Section } from '../../components/common/Section';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';

const TERM_ICONS = {
  payment: 'card-outline',
  renewal: 'repeat-outline',
  trial: 'gift-outline',
  lifetime: 'infinite-outline',
  expiry: 'journal-outline',
};

export function TermsSheet() {
  const { t } = useTranslation();
  return (
    <Sheet title={t('paywall.terms.title')} subtitle={t('paywall.title')}>
      {Object.entries(TERM_ICONS).map(([term, icon]) => (
        <Section
          key={term}
          icon={icon}
          title={t(`paywall.terms.${term}.title`)}
          style={styles.term}
        >
          <Text>{t(`paywall.terms.${term}.text`)}</Text>
        </Section>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  term: { gap: 4 },
});
