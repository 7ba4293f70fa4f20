import { useFormatter, useServices } from '../../../context/AppContext';
import { useTheme } from '../../../hooks/useTheme';

/** The DateTimePicker service with the app's locale and accent. Mount it only while it is open. */
export function SystemPicker(props) {
  const { DateTimePicker } = useServices();
  const { uses24HourClock, languageTag, firstWeekday } = useFormatter().locale;
  return (
    <DateTimePicker
      uses24HourClock={uses24HourClock}
      languageTag={languageTag}
      firstWeekday={firstWeekday}
      accentColor={useTheme().primary}
      {...props}
    />
  );
}
