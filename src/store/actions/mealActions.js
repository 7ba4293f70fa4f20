import { assertNotFuture } from '../../domain/assertNotFuture';
import { getMinuteDifference, getUtcOffsetMin } from '../../domain/dates';
import { getDoseDate, resolveEditedTime } from '../../domain/doseDate';
import { getMealMarks, removeMealMark, upsertMealMark } from '../../domain/mealMarks';
import { getCurrentInstant } from '../../utils/clock';
import { updateMonths } from '../updateData';

// A repeated tap within this interval moves the meal instead of adding a second one.
const SAME_MEAL_INTERVAL_MIN = 1;

export function markMeal(context) {
  const at = getCurrentInstant();
  const date = getDoseDate(at, context.getState().settings.mode);
  return updateMonths(context, [date], ({ months }) => {
    const sameMeal = getMealMarks(months, date).find(
      (mealMark) => Math.abs(getMinuteDifference(mealMark.at, at)) < SAME_MEAL_INTERVAL_MIN,
    );
    const id = sameMeal?.id ?? context.services.createId();
    return upsertMealMark(months, { id, date, at, utcOffsetMin: getUtcOffsetMin(at) });
  });
}

export function changeMealTime(context, mealMark, time) {
  return updateMonths(context, [mealMark.date], ({ months, settings }) => {
    const editedTime = resolveEditedTime(mealMark, time, settings.mode);
    assertNotFuture(editedTime.at, getCurrentInstant());
    return upsertMealMark(months, { ...mealMark, ...editedTime });
  });
}

export function deleteMeal(context, mealMark) {
  return updateMonths(context, [mealMark.date], ({ months }) => removeMealMark(months, mealMark));
}
