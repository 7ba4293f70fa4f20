import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActions, useFormatter } from '../../context/AppContext';
import { Chevron } from '../common/Chevron';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function getDirectionIcon({ fromMcg, toMcg }) {
  if (toMcg === fromMcg) return 'swap-horizontal';
  return toMcg > fromMcg ? 'arrow-up' : 'arrow-down';
}

/** One change, with the first lines of its note. Opens its form. */
export function DoseChangeItem({ doseChange }) {
  const { t } = useTranslation();
  const { formatDate, formatDose, formatNumber } = useFormatter();
  const { openModal } = useActions();
  const { date, fromMcg, toMcg, note } = doseChange;
  const title =
    fromMcg === toMcg
      ? t('doseChanges.sameAmount', { dose: formatDose(toMcg) })
      : t('doseChanges.fromTo', { from: formatNumber(fromMcg), to: formatDose(toMcg) });
  return (
    <Touchable
      aria-label={[title, formatDate(date), note].filter(Boolean).join(', ')}
      onPress={() => openModal('doseChangeForm', { doseChange })}
      style={styles.row}
    >
      <IconTile icon={getDirectionIcon(doseChange)} tone="breakfast" />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {[formatDate(date), note].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  text: { flex: 1 },
});
