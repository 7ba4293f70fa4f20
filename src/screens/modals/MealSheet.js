import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components/common/fields/PickerField';
import { FormSheet } from '../../components/common/FormSheet';
import { useActions, useFormatter } from '../../context/AppContext';
import { useCurrentModal } from '../../context/ModalContext';
import { getWallClock } from '../../domain/dates';
import { useParsedForm } from '../../hooks/useParsedForm';

export function MealSheet({ mealMark }) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatter();
  const { changeMealTime, deleteMeal } = useActions();
  const modal = useCurrentModal();
  const { time } = getWallClock(mealMark.at, mealMark.utcOffsetMin);
  const form = useParsedForm({
    defaultValues: { time },
    onSubmit: async (values) => {
      await changeMealTime(mealMark, values.time);
      modal.close();
    },
  });
  const deletion = {
    label: t('today.meal.remove'),
    title: t('today.meal.removeTitle'),
    message: t('today.meal.removeMessage', { time: formatClockTime(time) }),
    onDelete: () => deleteMeal(mealMark),
  };
  return (
    <FormSheet title={t('today.meal.title')} form={form} deletion={deletion}>
      <PickerField
        form={form}
        name="time"
        mode="time"
        label={t('today.meal.finishedAt')}
        isInitiallyOpen
      />
    </FormSheet>
  );
}
