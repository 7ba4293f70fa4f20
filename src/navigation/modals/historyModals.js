import { DateJumpSheet } from '../../screens/modals/DateJumpSheet';
import { DayDetailSheet } from '../../screens/modals/DayDetailSheet';
import { DoseFormSheet } from '../../screens/modals/DoseFormSheet';

export const HISTORY_MODALS = {
  dateJump: DateJumpSheet,
  dayDetail: DayDetailSheet,
  doseForm: DoseFormSheet,
};
