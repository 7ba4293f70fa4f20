import { DoseChangeFormSheet } from '../../screens/modals/DoseChangeFormSheet';
import { DoseChangesSheet } from '../../screens/modals/DoseChangesSheet';
import { LabFormSheet } from '../../screens/modals/LabFormSheet';
import { LabInfoSheet } from '../../screens/modals/LabInfoSheet';
import { StartingDoseSheet } from '../../screens/modals/StartingDoseSheet';

export const LAB_MODALS = {
  doseChangeForm: DoseChangeFormSheet,
  doseChanges: DoseChangesSheet,
  labForm: LabFormSheet,
  labInfo: LabInfoSheet,
  startingDose: StartingDoseSheet,
};
