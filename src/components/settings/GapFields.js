import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAPS_BY_MODE } from '../../constants/gaps';
import { Text } from '../common/Text';
import { GapField } from './GapField';

export function GapFields({ form, mode }) {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      {GAPS_BY_MODE[mode].map((gap) => (
        <GapField key={gap.name} form={form} gap={gap} />
      ))}
      <Text variant="caption" color="textMuted" isCentered>
        {t('gaps.doctorHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12 },
});
