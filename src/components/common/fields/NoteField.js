import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from './TextField';

/** The `note` field of `form`. Parse it with `parseNoteInput`. */
export function NoteField({ form, placeholder, isOptional = true }) {
  const { t } = useTranslation();
  return (
    <TextField
      form={form}
      name="note"
      label={t('common.note')}
      placeholder={placeholder}
      isOptional={isOptional}
      multiline
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 160, textAlignVertical: 'top' },
});
