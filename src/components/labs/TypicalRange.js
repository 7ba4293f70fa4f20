import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findTypicalRange } from '../../content/labContent';
import { useFormatter } from '../../context/AppContext';
import { SourceBadge } from '../common/SourceBadge';
import { Text } from '../common/Text';

/** The bundled range of `test` with its source. Renders nothing when `unit` has no such range. */
export function TypicalRange({ test, unit }) {
  const { t } = useTranslation();
  const { formatRange } = useFormatter();
  const typicalRange = findTypicalRange(test, unit);
  if (!typicalRange) return null;

  const range = formatRange(typicalRange.typicalLow, typicalRange.typicalHigh);
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textMuted" style={styles.text}>
        {t('labs.typicalRange', { range, unit: typicalRange.unit })}
      </Text>
      <SourceBadge sourceId={typicalRange.sourceId} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  text: { flexGrow: 1, flexShrink: 1 },
});
