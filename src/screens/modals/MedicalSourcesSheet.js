import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { ListGroup } from '../../components/common/ListGroup';
import { Section } from '../../components/common/Section';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { getSource } from '../../content/getSource';
import { useActions } from '../../context/AppContext';

const SOURCE_TOPICS = [
  {
    name: 'gaps',
    icon: 'hourglass-outline',
    sourceIds: ['breakfast-gap', 'coffee-gap', 'mineral-gap', 'meal-gap'],
  },
  {
    name: 'treatment',
    icon: 'medkit-outline',
    sourceIds: ['missed-dose', 'symptom-response-delay', 'pregnancy-consultation'],
  },
  {
    name: 'tests',
    icon: 'flask-outline',
    sourceIds: ['tsh-retest-dose-change', 'tsh-retest-stable', 'biotin-interference'],
  },
  {
    name: 'ranges',
    icon: 'options-outline',
    sourceIds: [
      'range-variation',
      'tsh-range',
      'ft4-range',
      'ft4-range-us',
      'ft3-range',
      'ft3-range-us',
      'tpo-range',
    ],
  },
];

function SourceRow({ sourceId }) {
  const { t } = useTranslation();
  const { openModal } = useActions();
  const { publisher } = getSource(sourceId);
  const statement = t(`statements.${sourceId}`);
  return (
    <Touchable
      aria-label={`${statement} ${publisher}`}
      onPress={() => openModal('browser', { sourceId })}
      style={styles.row}
    >
      <Text>{statement}</Text>
      <View style={styles.link}>
        <Text variant="captionStrong" color="primary" style={styles.publisher}>
          {publisher}
        </Text>
        <Icon name="open-outline" size={17} />
      </View>
    </Touchable>
  );
}

export function MedicalSourcesSheet() {
  const { t } = useTranslation();
  return (
    <Sheet title={t('about.sources.title')} subtitle={t('about.sources.hint')}>
      {SOURCE_TOPICS.map(({ name, icon, sourceIds }) => (
        <Section key={name} icon={icon} title={t(`about.sources.topics.${name}`)}>
          <ListGroup>
            {sourceIds.filter(getSource).map((sourceId) => (
              <SourceRow key={sourceId} sourceId={sourceId} />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: 13 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  publisher: { flex: 1 },
});
