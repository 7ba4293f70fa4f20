import { BrowserSheet } from '../screens/modals/BrowserSheet';
import { ConfirmDialog } from '../screens/modals/ConfirmDialog';
import { DateJumpSheet } from '../screens/modals/DateJumpSheet';
import { DayDetailSheet } from '../screens/modals/DayDetailSheet';
import { DeleteAllSheet } from '../screens/modals/DeleteAllSheet';
import { DisclaimerSheet } from '../screens/modals/DisclaimerSheet';
import { DoseChangeFormSheet } from '../screens/modals/DoseChangeFormSheet';
import { DoseChangesSheet } from '../screens/modals/DoseChangesSheet';
import { DoseFormSheet } from '../screens/modals/DoseFormSheet';
import { DoseTimeSheet } from '../screens/modals/DoseTimeSheet';
import { ExportSheet } from '../screens/modals/ExportSheet';
import { GapsSheet } from '../screens/modals/GapsSheet';
import { LabFormSheet } from '../screens/modals/LabFormSheet';
import { LabInfoSheet } from '../screens/modals/LabInfoSheet';
import { LabUnitsSheet } from '../screens/modals/LabUnitsSheet';
import { LogSymptomSheet } from '../screens/modals/LogSymptomSheet';
import { MealSheet } from '../screens/modals/MealSheet';
import { MedicalSourcesSheet } from '../screens/modals/MedicalSourcesSheet';
import { PaywallScreen } from '../screens/modals/PaywallScreen';
import { PrivacySheet } from '../screens/modals/PrivacySheet';
import { RestoreErrorSheet } from '../screens/modals/RestoreErrorSheet';
import { RestoreSheet } from '../screens/modals/RestoreSheet';
import { ScheduleSheet } from '../screens/modals/ScheduleSheet';
import { SourceSheet } from '../screens/modals/SourceSheet';
import { StartingDoseSheet } from '../screens/modals/StartingDoseSheet';
import { TermsSheet } from '../screens/modals/TermsSheet';
import { TshBandSheet } from '../screens/modals/TshBandSheet';

/** The names that `openModal(name, params)` accepts. */
export const MODAL_SCREENS = {
  browser: BrowserSheet,
  confirm: ConfirmDialog,
  dateJump: DateJumpSheet,
  dayDetail: DayDetailSheet,
  deleteAll: DeleteAllSheet,
  disclaimer: DisclaimerSheet,
  doseChangeForm: DoseChangeFormSheet,
  doseChanges: DoseChangesSheet,
  doseForm: DoseFormSheet,
  doseTime: DoseTimeSheet,
  export: ExportSheet,
  gaps: GapsSheet,
  labForm: LabFormSheet,
  labInfo: LabInfoSheet,
  labUnits: LabUnitsSheet,
  logSymptom: LogSymptomSheet,
  meal: MealSheet,
  medicalSources: MedicalSourcesSheet,
  paywall: PaywallScreen,
  privacy: PrivacySheet,
  restore: RestoreSheet,
  restoreError: RestoreErrorSheet,
  schedule: ScheduleSheet,
  source: SourceSheet,
  startingDose: StartingDoseSheet,
  terms: TermsSheet,
  tshBand: TshBandSheet,
};
