import { getCurrentInstant } from '../src/utils/clock';
import { sortByFields } from '../src/utils/sortByFields';

const MAX_PENDING_COUNT = 64;

export function createFakeNotifier({ getState, setState }) {
  setState({
    notificationPermission: 'undetermined',
    /** What the user answers to the system prompt. */
    notificationPromptAnswer: 'granted',
    scheduledItems: [],
    deliveredItems: [],
  });
  let actionListener = null;

  const omitItem = (items, id) => items.filter((item) => item.id !== id);

  return {
    hasExactAlarmSetting: false,
    getPermission: async () => getState().notificationPermission,
    async requestPermission() {
      if (getState().notificationPermission === 'undetermined') {
        setState({ notificationPermission: getState().notificationPromptAnswer });
      }
      return getState().notificationPermission;
    },
    async schedule(id, fireAt, text) {
      const { notificationPermission, scheduledItems } = getState();
      const otherItems = omitItem(scheduledItems, id);
      if (notificationPermission !== 'granted' || otherItems.length >= MAX_PENDING_COUNT) return;
      setState({ scheduledItems: sortByFields([...otherItems, { id, fireAt, text }], 'fireAt') });
    },
    async cancel(id) {
      setState(({ scheduledItems, deliveredItems }) => ({
        scheduledItems: omitItem(scheduledItems, id),
        deliveredItems: omitItem(deliveredItems, id),
      }));
    },
    cancelAll: async () => setState({ scheduledItems: [], deliveredItems: [] }),
    getScheduledIds: async () => getState().scheduledItems.map(({ id }) => id),
    getDueIds: async () => getState().deliveredItems.map(({ id }) => id),
    subscribeToActions(listener) {
      actionListener = listener;
      return () => {
        actionListener = null;
      };
    },
    openSettings: async () => setState({ openedSystemPage: 'notificationSettings' }),
    openExactAlarmSettings: async () => setState({ openedSystemPage: 'exactAlarmSettings' }),

    /** Soonest first. */
    getScheduledItems: () => getState().scheduledItems,
    getDeliveredItems: () => getState().deliveredItems,
    /** Delivers a pending item now and returns the response that its action would send. */
    fireItem(id) {
      const { scheduledItems, deliveredItems } = getState();
      const item = scheduledItems.find((candidate) => candidate.id === id);
      if (!item) throw new Error(`No pending notification has id ${id}`);
      const deliveredAt = getCurrentInstant();
      const response = { actionId: `${id}@${deliveredAt}`, deliveredAt };
      setState({
        scheduledItems: omitItem(scheduledItems, id),
        deliveredItems: [...deliveredItems, { ...item, response }],
      });
      return response;
    },
    /** Taps "Mark taken". Sending one response twice simulates a repeated delivery. */
    sendAction: (response) => actionListener(response),
  };
}
