import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter, useSettings } from '../../context/AppContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

/** @param {number | null} props.resultingDoseMcg null while the form has no valid new dose. */
export function ResultingDoseNotice({ resultingDoseMcg }) {
  const { t } = useTranslation();
  const { formatDose } = useFormatter();
  const { currentDoseMcg } = useSettings();
  const dose = formatDose(resultingDoseMcg ?? currentDoseMcg);
  const isKnown = resultingDoseMcg !== null;
  const message = t(isKnown ? 'doseChanges.result.known' : 'doseChanges.result.pending', { dose });
  useAnnouncement(isKnown ? message : null);

  return (
    <Card tone="neutral" style={styles.card}>
      <Text variant="bodyStrong" color="primary">
        {message}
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
