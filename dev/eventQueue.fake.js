import { createFakeId } from './id.fake';

export function createFakeEventQueue({ getState, setState }) {
  setState({ queuedEvents: [] });
  let arrivalListener = null;

  /** Queues `event`, an object or raw text, without telling the app. It may be a duplicate. */
  function queueEvent(event) {
    const text = typeof event === 'string' ? event : JSON.stringify(event);
    setState({ queuedEvents: [...getState().queuedEvents, { key: createFakeId(), text }] });
  }

  return {
    readEvents: async () => getState().queuedEvents,
    async removeEvents(keys) {
      setState({ queuedEvents: getState().queuedEvents.filter(({ key }) => !keys.includes(key)) });
    },
    subscribeToArrivals(listener) {
      arrivalListener = listener;
    },

    queueEvent,
    /** Queues `event` while the app is running. */
    async sendEvent(event) {
      queueEvent(event);
      await arrivalListener();
    },
  };
}
