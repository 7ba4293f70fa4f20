import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter, useSettings } from '../../context/AppContext';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

/** @param {number | null} props.resultingDoseMcg null while the form has no valid new dose. */
export function ResultingDoseNotice({ resultingDoseMcg }) {
  const { t } = useTranslation();
  const { formatDose } = useFormatter();
  const { currentDoseMcg } = useSettings();

  function getMessage() {
    const dose = formatDose(resultingDoseMcg ?? currentDoseMcg);
    if (resultingDoseMcg === null) return t('doseChanges.result.pending', { dose });
    return t('doseChanges.result.known', { dose });
  }

  return (
    <Card tone="neutral" aria-live="polite" style={styles.card}>
      <Text variant="bodyStrong" color="primary">
        {getMessage()}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('doseChanges.result.logsUnchanged')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 12 },
});
