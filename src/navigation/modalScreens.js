import { BrowserSheet } from '../screens/modals/BrowserSheet';
import { ConfirmDialog } from '../screens/modals/ConfirmDialog';
import { DoseTimeSheet } from '../screens/modals/DoseTimeSheet';
import { GapsSheet } from '../screens/modals/GapsSheet';
import { MealSheet } from '../screens/modals/MealSheet';
import { ScheduleSheet } from '../screens/modals/ScheduleSheet';
import { SourceSheet } from '../screens/modals/SourceSheet';
import { TshBandSheet } from '../screens/modals/TshBandSheet';
import { EXPORT_MODALS } from './modals/exportModals';
import { HISTORY_MODALS } from './modals/historyModals';
import { LAB_MODALS } from './modals/labModals';
import { PAYWALL_MODALS } from './modals/paywallModals';
import { SETTINGS_MODALS } from './modals/settingsModals';
import { SHORTCUT_MODALS } from './modals/shortcutModals';

/** The names that `openModal(name, params)` accepts. */
export const MODAL_SCREENS = {
  ...LAB_MODALS,
  ...HISTORY_MODALS,
  ...SETTINGS_MODALS,
  ...EXPORT_MODALS,
  ...PAYWALL_MODALS,
  ...SHORTCUT_MODALS,
  browser: BrowserSheet,
  confirm: ConfirmDialog,
  doseTime: DoseTimeSheet,
  gaps: GapsSheet,
  meal: MealSheet,
  schedule: ScheduleSheet,
  source: SourceSheet,
  tshBand: TshBandSheet,
};
