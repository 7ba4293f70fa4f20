import { sortByFields } from '../utils/sortByFields';
import { getMonth, updateMonth } from './months';

function listOtherMealMarks(months, mealMark) {
  return getMonth(months, mealMark.date).mealMarks.filter(({ id }) => id !== mealMark.id);
}

/** A meal's `date` is the dose date that it precedes. */
export function getMealMarks(months, doseDate) {
  return getMonth(months, doseDate).mealMarks.filter(({ date }) => date === doseDate);
}

export function upsertMealMark(months, mealMark) {
  const mealMarks = sortByFields([...listOtherMealMarks(months, mealMark), mealMark], 'date', 'at');
  return updateMonth(months, mealMark.date, { mealMarks });
}

export function removeMealMark(months, mealMark) {
  return updateMonth(months, mealMark.date, { mealMarks: listOtherMealMarks(months, mealMark) });
}
