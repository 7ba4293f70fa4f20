import { BEDTIME_SETTINGS, buildData, buildMealMark, toInstant } from '../../../test/builders';
import { launchStore } from '../../../test/launchStore';
import { getMealMarks } from '../../domain/mealMarks';

function launchAtBedtime(now, mealMarks) {
  return launchStore({ now, data: buildData({ settings: BEDTIME_SETTINGS, mealMarks }) });
}

test('markMeal after midnight belongs to the dose date of the evening', async () => {
  const { actions, getState } = await launchAtBedtime('2027-01-12T00:10');
  await actions.markMeal();
  expect(getMealMarks(getState().months, '2027-01-11')).toMatchObject([
    { at: toInstant('2027-01-12T00:10') },
  ]);
});

test('markMeal leaves one meal after a double tap', async () => {
  const { actions, getState } = await launchAtBedtime('2027-01-11T20:00');
  await actions.markMeal();
  await actions.markMeal();
  expect(getMealMarks(getState().months, '2027-01-11')).toHaveLength(1);
});

test('changeMealTime rejects a future time', async () => {
  const mealMark = buildMealMark('2027-01-11T19:00');
  const { actions } = await launchAtBedtime('2027-01-11T20:00', [mealMark]);
  await expect(actions.changeMealTime(mealMark, '20:01')).rejects.toThrow('errors.futureTime');
});
