import { DeleteAllSheet } from '../../screens/modals/DeleteAllSheet';
import { DisclaimerSheet } from '../../screens/modals/DisclaimerSheet';
import { LabUnitsSheet } from '../../screens/modals/LabUnitsSheet';
import { MedicalSourcesSheet } from '../../screens/modals/MedicalSourcesSheet';
import { PrivacySheet } from '../../screens/modals/PrivacySheet';
import { RestoreErrorSheet } from '../../screens/modals/RestoreErrorSheet';
import { RestoreSheet } from '../../screens/modals/RestoreSheet';

export const SETTINGS_MODALS = {
  deleteAll: DeleteAllSheet,
  disclaimer: DisclaimerSheet,
  labUnits: LabUnitsSheet,
  medicalSources: MedicalSourcesSheet,
  privacy: PrivacySheet,
  restore: RestoreSheet,
  restoreError: RestoreErrorSheet,
};
