import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useActions, useFormatter, useSettings } from '../../context/AppContext';
import { compareTshToBand, hasTshBand } from '../../domain/tshBand';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { formatLabResult } from '../../i18n/entryText';
import { Chevron } from '../common/Chevron';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { BandBadge } from './BandBadge';

const NAME_WIDTH = 56;
const MIN_TEXT_WIDTH = 110;

/** Opens the result's form. Under a date heading it names the test; otherwise it gives the date. */
export function LabResultRow({ labResult, isGroupedByDate }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDate, formatLabValue, formatRange } = formatter;
  const { openModal } = useActions();
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const settings = useSettings();
  const { test, unit, refLow, refHigh, date, note } = labResult;
  const hasBadge = test === 'TSH' && hasTshBand(settings);
  const bandPosition = hasBadge ? compareTshToBand(labResult, settings) : null;

  const name = t(`labs.names.${test}`);
  const valueText = formatLabValue(labResult);
  const dateText = formatDate(date, 'short');
  const range = formatRange(refLow, refHigh);
  const rangeText = range && t('labs.labRange', { range });
  const details = [!isGroupedByDate && dateText, rangeText].filter(Boolean).join(' · ');
  const bandText = bandPosition && t(`labs.band.${bandPosition}`);
  const labelParts = [formatLabResult(labResult, formatter), dateText, rangeText, bandText, note];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openModal('labForm', { labResult })}
      style={styles.row}
    >
      <View style={styles.content}>
        {isGroupedByDate && (
          <Text
            variant="label"
            color="primary"
            style={isCompact ? styles.stackedName : { minWidth: NAME_WIDTH * fontScale }}
          >
            {name}
          </Text>
        )}
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="button">
            {valueText}
            <Text variant="caption" color="textMuted">{` ${unit}`}</Text>
          </Text>
          {Boolean(details) && (
            <Text variant="caption" color="textMuted">
              {details}
            </Text>
          )}
          {Boolean(note) && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {note}
            </Text>
          )}
        </View>
        <BandBadge bandPosition={bandPosition} isShort />
      </View>
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 60, paddingVertical: 11 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  stackedName: { width: '100%' },
  text: { flexGrow: 1, flexShrink: 1 },
});
