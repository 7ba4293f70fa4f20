import { DisclaimerSheet } from '../../screens/modals/DisclaimerSheet';
import { MedicalSourcesSheet } from '../../screens/modals/MedicalSourcesSheet';
import { PrivacySheet } from '../../screens/modals/PrivacySheet';

export const SETTINGS_MODALS = {
  disclaimer: DisclaimerSheet,
  medicalSources: MedicalSourcesSheet,
  privacy: PrivacySheet,
};
