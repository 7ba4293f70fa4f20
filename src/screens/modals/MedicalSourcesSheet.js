import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { ListGroup } from '../../components/common/ListGroup';
import { Section } from '../../components/common/Section';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import sources from '../../content/sources.json';
import { useActions } from '../../context/AppContext';

const PUBLISHERS = [...new Set(sources.map(({ publisher }) => publisher))];

function SourceRow({ source }) {
  const { t } = useTranslation();
  const { openModal } = useActions();
  const statement = t(`statements.${source.id}`);
  return (
    <Touchable
      aria-label={`${statement} ${source.title}`}
      onPress={() => openModal('browser', { sourceId: source.id })}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text>{statement}</Text>
        <Text variant="caption" color="textMuted">
          {source.title}
        </Text>
      </View>
      <Icon name="open-outline" color="textMuted" />
    </Touchable>
  );
}

export function MedicalSourcesSheet() {
  const { t } = useTranslation();
  return (
    <Sheet title={t('about.sources.title')} subtitle={t('about.sources.hint')}>
      {PUBLISHERS.map((publisher) => (
        <Section key={publisher} icon="library-outline" title={publisher}>
          <ListGroup>
            {sources
              .filter((source) => source.publisher === publisher)
              .map((source) => (
                <SourceRow key={source.id} source={source} />
              ))}
          </ListGroup>
        </Section>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  text: { flex: 1, gap: 4 },
});
