import { isRatingPromptDue } from '../../domain/ratingPrompt';
import { getCurrentInstant } from '../../utils/clock';
import { runOrLogError } from '../../utils/logError';
import { getTopModal } from '../selectors';
import { updateData } from '../updateData';

function canPrompt(state, now) {
  const isIdle = state.status === 'ready' && state.isForeground && !getTopModal(state);
  return isIdle && isRatingPromptDue(state, now);
}

/** Resolves to false if the state changed while the write was queued, as in two parallel checks. */
function recordPrompt(context, now) {
  return updateData(context, (state) =>
    canPrompt(state, now) ? { settings: { ...state.settings, lastRatePromptAt: now } } : {},
  );
}

/** Requests the system rating prompt if it is due and no modal is open. It never rejects. */
export function checkRatingPrompt(context) {
  return runOrLogError('checkRatingPrompt', async () => {
    const now = getCurrentInstant();
    if (!canPrompt(context.getState(), now)) return;
    // Stored first, so that a failing storage cannot cause a prompt on every launch.
    if (await recordPrompt(context, now)) await context.services.review.requestReview();
  });
}
