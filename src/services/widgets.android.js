import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { getCurrentInstant } from '../utils/clock';
import { renderWidget, WIDGET_NAMES } from '../widgets/android/layouts';
import { MARK_DOSE_CLICK_ACTION } from '../widgets/android/sections';
import { buildWidgetView } from '../widgets/buildWidgetView';

/**
 * @typedef {object} WidgetRequest
 * @property {'markDose' | 'refresh'} type `refresh` follows an added or resized widget and the
 *   periodic update.
 *
 * @typedef {object} Widgets
 * @property {(snapshot: object) => Promise<void>} publishSnapshot Redraws every placed widget from
 *   the result of `buildSnapshot`. The snapshot after a failed request also has `failure`, either
 *   'readFailed' or 'writeFailed'.
 * @property {(listener: (request: WidgetRequest) => Promise<void>) => void} subscribeToRequests
 *   Only Android sends requests. Call it while the bundle is evaluated: a request can start the
 *   process with no screen, and keeps it alive until the listener's promise settles.
 */

/** @type {Widgets} */
export const widgets = {
  async publishSnapshot(snapshot) {
    const updates = WIDGET_NAMES.map((widgetName) =>
      requestWidgetUpdate({
        widgetName,
        renderWidget: (widgetInfo) =>
          renderWidget(buildWidgetView(snapshot, getCurrentInstant()), widgetInfo),
      }),
    );
    await Promise.all(updates);
  },

  subscribeToRequests(listener) {
    registerWidgetTaskHandler(async ({ widgetAction, clickAction }) => {
      if (widgetAction === 'WIDGET_DELETED') return;
      await listener({ type: clickAction === MARK_DOSE_CLICK_ACTION ? 'markDose' : 'refresh' });
    });
  },
};
