import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { FONTS } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { useRevealView } from '../FormScrollView';
import { MAX_FONT_SCALE, Text } from '../Text';
import { useInputBoxStyle } from './useInputBoxStyle';

/** The text box of a field from `useFormField`, without its label and error. */
export function FormInput({ field, label, unit, isNumeric, style, inputStyle, ...inputProps }) {
  const { value, setValue, registerInput, errorMessage } = field;
  const { t } = useTranslation();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused, hasError: Boolean(errorMessage) });
  const boxRef = useRef(null);
  const revealView = useRevealView();

  function startEditing() {
    setIsFocused(true);
    revealView(boxRef);
  }

  function stopEditing() {
    setIsFocused(false);
    // Otherwise the closing keyboard would scroll back to this input.
    revealView(null);
  }

  return (
    <View ref={boxRef} style={[boxStyle, style]}>
      <TextInput
        ref={registerInput}
        aria-label={label}
        value={value}
        onChangeText={setValue}
        onFocus={startEditing}
        onBlur={stopEditing}
        inputMode={isNumeric ? 'decimal' : 'text'}
        enterKeyHint={isNumeric ? 'done' : undefined}
        // The iOS decimal pad has no return key, and the bar that replaces it defaults to English.
        inputAccessoryViewButtonLabel={isNumeric ? t('common.done') : undefined}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={theme.textMuted}
        cursorColor={theme.primary}
        style={[styles.input, isNumeric && styles.numeric, { color: theme.text }, inputStyle]}
        {...inputProps}
      />
      {unit && <Text color="textMuted">{unit}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  // The box's border shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    paddingVertical: 12,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONTS.medium,
    fontSize: 17,
  },
  numeric: { paddingVertical: 8, fontFamily: FONTS.bold, fontSize: 21 },
});
