import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../context/AppContext';
import { useFormField } from '../../../hooks/useFormField';
import { useRevealView } from '../FormScrollView';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { SystemPicker } from './SystemPicker';
import { useInputBoxStyle } from './useInputBoxStyle';

/** @param {'date' | 'time'} props.mode The field holds `YYYY-MM-DD` or `HH:mm`. */
export function PickerField({ form, name, label, mode, isInitiallyOpen = false }) {
  const { value, setValue, errorMessage } = useFormField(form, name);
  const { formatClockTime, formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const boxStyle = useInputBoxStyle({ isFocused: isOpen, hasError: Boolean(errorMessage) });
  const containerRef = useRef(null);
  const revealView = useRevealView();
  const isTime = mode === 'time';
  const valueText = isTime ? formatClockTime(value) : formatDate(value, 'longWithYear');

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  // The inline picker of iOS enlarges the container, possibly beyond the viewport.
  function revealOpenPicker() {
    if (isOpen) revealView(containerRef);
  }

  return (
    <View ref={containerRef} onLayout={revealOpenPicker} style={styles.container}>
      <Field label={label} errorMessage={errorMessage}>
        <Touchable
          aria-label={`${label}, ${valueText}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={boxStyle}
        >
          <Text variant={isTime ? 'heading' : 'lead'} style={styles.value}>
            {valueText}
          </Text>
          <Icon name={isTime ? 'time-outline' : 'calendar-outline'} size={20} color="text" />
        </Touchable>
      </Field>
      {isOpen && (
        <SystemPicker
          mode={mode}
          label={label}
          value={value}
          onChange={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  value: { flex: 1 },
});
