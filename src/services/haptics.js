import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { runOrLogError } from '../utils/logError';

/**
 * @typedef {object} Haptics
 * @property {() => Promise<void>} confirmAction Plays one tap. Never rejects.
 */

/** @type {Haptics} */
export const haptics = {
  confirmAction: () => runOrLogError('impactAsync', () => impactAsync(ImpactFeedbackStyle.Medium)),
};
