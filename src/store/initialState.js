import { DEFAULT_SETTINGS } from '../constants/defaultSettings';

/** The stored data of a user who has not finished onboarding. */
export const EMPTY_DATA = {
  settings: DEFAULT_SETTINGS,
  labResults: [],
  doseChanges: [],
  months: {},
};

export const INITIAL_STATE = {
  ...EMPTY_DATA,
  /** @type {'loading' | 'onboarding' | 'ready' | 'recovery'} */
  status: 'loading',
  /** @type {'readFailed' | 'invalidData' | 'newerVersion' | null} */
  recoveryReason: null,
  /** Stored months that are not in `months` yet, oldest first. */
  unloadedMonthKeys: [],
  /** The cached `{ pro, plan, expiresAt, checkedAt }`; null when there is none. */
  entitlement: null,
  isForeground: false,
  /** @type {'granted' | 'denied' | 'undetermined' | null} null until the first read. */
  notificationPermission: null,
  /** @type {{ key: string, name: string, params: object, isClosing: boolean, isDirty: boolean }[]} */
  modals: [],
  /** @type {{ type: 'success' | 'error', message: string } | null} */
  toast: null,
};
