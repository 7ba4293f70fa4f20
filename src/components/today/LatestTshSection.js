import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useActions, useAppState, useFormatter, useSettings } from '../../context/AppContext';
import { getLatestLabResult } from '../../domain/labResults';
import { hasTshBand } from '../../domain/tshBand';
import { Card } from '../common/Card';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { BandComparison } from '../labs/BandComparison';
import { ResultValueRow } from '../labs/ResultValueRow';

function TshCard({ labResult }) {
  const { t } = useTranslation();
  const settings = useSettings();
  return (
    <Card style={styles.card}>
      <ResultValueRow labResult={labResult} />
      <BandComparison labResult={labResult} />
      {hasTshBand(settings) && (
        <Text variant="caption" color="textMuted">
          {t('labs.scale.explanation')}
        </Text>
      )}
    </Card>
  );
}

function NoResultCard() {
  const { t } = useTranslation();
  const { openModal } = useActions();
  return (
    <ListGroup>
      <ListRow
        icon="add"
        title={t('labs.empty.addFirstTsh')}
        subtitle={t('labs.empty.addFirstTshHint')}
        onPress={() => openModal('labForm', { test: 'TSH' })}
      />
    </ListGroup>
  );
}

export function LatestTshSection() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const labResult = useAppState((state) => getLatestLabResult(state.labResults, 'TSH'));
  const dateText = labResult && (
    <Text variant="caption" color="textMuted">
      {formatDate(labResult.date)}
    </Text>
  );
  return (
    <Section
      icon="flask-outline"
      title={t('labs.latest', { name: t('labs.names.TSH') })}
      accessory={dateText}
    >
      {labResult ? <TshCard labResult={labResult} /> : <NoResultCard />}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 5 },
});
