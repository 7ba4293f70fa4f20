import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_DOSE_TIMES } from '../../constants/defaultSettings';
import { RADII } from '../../constants/theme';
import { useFormField } from '../../hooks/useFormField';
import { useTheme } from '../../hooks/useTheme';
import { PickerField } from '../common/fields/PickerField';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export const MODE_ICONS = { morning: 'sunny', bedtime: 'moon' };

function ModeOption({ mode, isSelected, onPress }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const title = t(`settings.schedule.${mode}.title`);
  const description = t(`settings.schedule.${mode}.text`);
  const colors = isSelected
    ? { borderColor: theme.primary, backgroundColor: theme.surfaceTint }
    : { borderColor: theme.border, backgroundColor: theme.surface };
  return (
    <Touchable
      role="radio"
      aria-label={`${title}, ${description}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, colors]}
    >
      <Icon name={MODE_ICONS[mode]} size={30} />
      <Text variant="button" isCentered>
        {title}
      </Text>
      <Text variant="caption" color="textMuted" isCentered>
        {description}
      </Text>
    </Touchable>
  );
}

/** The `mode` and `doseTime` fields of `form`. */
export function ScheduleFields({ form }) {
  const { t } = useTranslation();
  const modeField = useFormField(form, 'mode');
  const { defaultValues } = form.formState;

  function getSuggestedTime(mode) {
    return mode === defaultValues.mode ? defaultValues.doseTime : DEFAULT_DOSE_TIMES[mode];
  }

  function selectMode(mode) {
    const isTimeEdited = form.getValues('doseTime') !== getSuggestedTime(modeField.value);
    if (!isTimeEdited) form.setValue('doseTime', getSuggestedTime(mode));
    modeField.setValue(mode);
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('settings.schedule.title')} style={styles.options}>
        {Object.keys(MODE_ICONS).map((mode) => (
          <ModeOption
            key={mode}
            mode={mode}
            isSelected={mode === modeField.value}
            onPress={() => selectMode(mode)}
          />
        ))}
      </View>
      <PickerField
        form={form}
        name="doseTime"
        mode="time"
        label={t('settings.schedule.doseTime')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: 10 },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 16,
    borderRadius: RADII.card,
    borderWidth: 2,
  },
});
