import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LAB_TESTS } from '../../constants/labs';
import { useActions, useSettings } from '../../context/AppContext';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { LabStatements } from './LabStatements';
import { TypicalRange } from './TypicalRange';

function LabInfoLinks() {
  const { t } = useTranslation();
  const { openModal } = useActions();
  return (
    <Section icon="information-circle-outline" title={t('labs.info.tests')}>
      <ListGroup>
        {LAB_TESTS.map((test) => (
          <ListRow
            key={test}
            title={t(`labs.fullNames.${test}`)}
            onPress={() => openModal('labInfo', { test })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

/** The bundled content for `test`; with a null `test`, a link to each Lab Info sheet. */
export function LabsFooter({ test }) {
  const { labUnits } = useSettings();
  return (
    <View style={styles.footer}>
      {test ? <TypicalRange test={test} unit={labUnits[test]} /> : <LabInfoLinks />}
      <LabStatements test={test} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 24, paddingTop: 16 },
});
