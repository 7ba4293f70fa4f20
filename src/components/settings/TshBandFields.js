import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSettings } from '../../context/AppContext';
import { Card } from '../common/Card';
import { TextField } from '../common/fields/TextField';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const MIN_FIELD_WIDTH = 130;

export function TshBandFields({ form }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const fieldProps = {
    form,
    unit: useSettings().labUnits.TSH,
    isNumeric: true,
    style: [styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }],
  };
  return (
    <>
      <Card tone="neutral" style={styles.row}>
        <Icon name="locate" size={22} />
        <Text style={styles.flexible}>{t('settings.band.explanation')}</Text>
      </Card>
      <View style={[styles.row, styles.fields]}>
        <TextField name="tshLow" label={t('settings.band.low')} {...fieldProps} />
        <TextField name="tshHigh" label={t('settings.band.high')} {...fieldProps} />
      </View>
      <Text variant="caption" color="textMuted">
        {t('settings.band.unitHint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  fields: { flexWrap: 'wrap' },
  field: { flexGrow: 1, flexShrink: 1 },
  flexible: { flex: 1 },
});
