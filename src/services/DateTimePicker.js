import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { MINUTES_PER_DAY } from '../domain/dates';
import { logError, runOrLogError } from '../utils/logError';

// Android stacks dialogs in the order of opening, and a Modal that mounts together with the picker
// opens on the next frame. Without this delay it could cover the picker.
const DIALOG_DELAY_MS = 100;
const ICU_WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

// The native time pickers edit a full date. A DST transition day lacks some times (02:30), so
// another day is used in its place.
function getTimeReferenceDate() {
  const today = dayjs().startOf('day');
  const tomorrow = today.add(1, 'day').startOf('day');
  const hasTransition = tomorrow.diff(today, 'minute') !== MINUTES_PER_DAY;
  return (hasTransition ? tomorrow : today).format(VALUE_FORMATS.date);
}

function parseValue(mode, value) {
  // Noon exists on every date; midnight does not in zones whose DST starts at 00:00.
  const localDateTime = mode === 'date' ? `${value}T12:00` : `${getTimeReferenceDate()}T${value}`;
  return dayjs(localDateTime).toDate();
}

function formatValue(mode, date) {
  return dayjs(date).format(VALUE_FORMATS[mode]);
}

// UIDatePicker takes the hour cycle and the first weekday from its locale's ICU keywords.
function buildLocaleIdentifier({ languageTag, firstWeekday, uses24HourClock }) {
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  return `${languageTag.replaceAll('-', '_')}@fw=${ICU_WEEKDAYS[firstWeekday]};hours=${hourCycle}`;
}

function InlinePicker(props) {
  const { mode, value, label, accentColor, onChange } = props;
  return (
    <NativeDateTimePicker
      mode={mode}
      value={parseValue(mode, value)}
      display={mode === 'time' ? 'spinner' : 'inline'}
      locale={buildLocaleIdentifier(props)}
      accentColor={accentColor}
      accessibilityLabel={label}
      onValueChange={(_event, date) => onChange(formatValue(mode, date))}
      style={styles.inlinePicker}
    />
  );
}

function DialogPicker(props) {
  const { mode, value, uses24HourClock, firstWeekday, onChange, onClose } = props;

  // Effect events read the latest props without re-running the effect and resetting the dialog.
  const getDialogOptions = useEffectEvent(() => ({
    mode,
    value: parseValue(mode, value),
    is24Hour: uses24HourClock,
    firstDayOfWeek: firstWeekday,
  }));
  const reportResult = useEffectEvent((selectedDate) => {
    if (selectedDate) onChange(formatValue(mode, selectedDate));
    onClose();
  });

  useEffect(() => {
    let isOpen = true;

    function finishDialog(selectedDate) {
      if (!isOpen) return;
      isOpen = false;
      reportResult(selectedDate);
    }

    function openDialog() {
      DateTimePickerAndroid.open({
        ...getDialogOptions(),
        onValueChange: (_event, date) => finishDialog(date),
        onDismiss: () => finishDialog(null),
        onError: (error) => {
          logError('DateTimePickerAndroid.open', error);
          finishDialog(null);
        },
      });
    }

    const timeoutId = setTimeout(openDialog, DIALOG_DELAY_MS);

    return () => {
      clearTimeout(timeoutId);
      if (!isOpen) return;
      isOpen = false;
      runOrLogError('DateTimePickerAndroid.dismiss', () => DateTimePickerAndroid.dismiss(mode));
    };
  }, [mode]);

  return null;
}

/**
 * The system date or time picker: an inline view on iOS, a dialog on Android. Mount it only
 * while it is open.
 *
 * @param {object} props
 * @param {'date' | 'time'} props.mode
 * @param {string} props.value Local 'YYYY-MM-DD' in date mode, 'HH:mm' in time mode.
 * @param {boolean} props.uses24HourClock
 * @param {number} props.firstWeekday 0 (Sunday) to 6 (Saturday).
 * @param {string} props.languageTag iOS only; Android's dialog follows the system language.
 * @param {string} props.label iOS only: the accessibility label.
 * @param {string} props.accentColor iOS only; see plugins/withAndroidAccentColor.js.
 * @param {(value: string) => void} props.onChange Receives the format of `value`.
 * @param {() => void} props.onClose Android only: the dialog has closed, after any onChange.
 */
export function DateTimePicker(props) {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
