import { LogSymptomSheet } from '../../screens/modals/LogSymptomSheet';

export const SHORTCUT_MODALS = { logSymptom: LogSymptomSheet };
