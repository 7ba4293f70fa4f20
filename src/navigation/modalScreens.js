import { BrowserSheet } from '../screens/modals/BrowserSheet';
import { ConfirmDialog } from '../screens/modals/ConfirmDialog';
import { DoseTimeSheet } from '../screens/modals/DoseTimeSheet';
import { GapsSheet } from '../screens/modals/GapsSheet';
import { MealSheet } from '../screens/modals/MealSheet';
import { ScheduleSheet } from '../screens/modals/ScheduleSheet';
import { SourceSheet } from '../screens/modals/SourceSheet';
import { TshBandSheet } from '../screens/modals/TshBandSheet';

/** The names that `openModal(name, params)` accepts. */
export const MODAL_SCREENS = {
  browser: BrowserSheet,
  confirm: ConfirmDialog,
  doseTime: DoseTimeSheet,
  gaps: GapsSheet,
  meal: MealSheet,
  schedule: ScheduleSheet,
  source: SourceSheet,
  tshBand: TshBandSheet,
};
