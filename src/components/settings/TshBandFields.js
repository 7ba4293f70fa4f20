import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../context/AppContext';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { Card } from '../common/Card';
import { TextField } from '../common/fields/TextField';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export function TshBandFields({ form }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const fieldProps = {
    form,
    unit: useSettings().labUnits.TSH,
    isNumeric: true,
    style: !isCompact && styles.flexible,
  };
  return (
    <>
      <Card tone="neutral" style={[styles.group, styles.row]}>
        <Icon name="locate" size={22} />
        <Text style={styles.flexible}>{t('settings.band.explanation')}</Text>
      </Card>
      <View style={[styles.group, !isCompact && styles.row]}>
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
  group: { gap: 12 },
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
});
