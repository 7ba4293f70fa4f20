import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import { getCurrentInstant } from '../../utils/clock';
import { EMPTY_DATA } from '../initialState';
import { replaceData, updateData } from '../updateData';

export async function completeOnboarding(context, answers) {
  const { status, formatter } = context.getState();
  if (status !== 'onboarding') throw new Error(`Store status is ${status}; expected onboarding`);
  const settings = {
    ...DEFAULT_SETTINGS,
    weightUnit: formatter.locale.regionCode === 'US' ? 'lb' : 'kg',
    ...answers,
    disclaimerAcceptedAt: getCurrentInstant(),
  };
  await replaceData(context, { ...EMPTY_DATA, settings });
}

export function updateSettings(context, changes) {
  return updateData(context, ({ settings }) => ({ settings: { ...settings, ...changes } }));
}
