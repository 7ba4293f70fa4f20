import { PaywallScreen } from '../../screens/modals/PaywallScreen';
import { TermsSheet } from '../../screens/modals/TermsSheet';

export const PAYWALL_MODALS = { paywall: PaywallScreen, terms: TermsSheet };
