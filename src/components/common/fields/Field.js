import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { FieldError } from './FieldError';

/** A label above an input, and its error below. */
export function Field({ label, isOptional, errorMessage, style, children }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.field, style]}>
      <Text variant="captionStrong" color="primary">
        {label}
        {isOptional && (
          <Text variant="caption" color="textMuted">{` ${t('common.optional')}`}</Text>
        )}
      </Text>
      {children}
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 7 },
});
