import { useStore } from 'zustand';
import { getNotificationKind } from '../../src/notifications/notificationIds';
import { DeviceStateSelect } from './DeviceStateSelect';

const VISIBLE_ITEM_COUNT = 3;

export function NotificationControls({ services }) {
  const { notifier, deviceState } = services;
  const { scheduledItems, deliveredItems } = useStore(deviceState);
  return (
    <section>
      <h2>Notifications ({scheduledItems.length} pending)</h2>
      <DeviceStateSelect
        services={services}
        name="notificationPermission"
        label="Permission"
        options={['undetermined', 'granted', 'denied']}
      />
      <DeviceStateSelect
        services={services}
        name="notificationPromptAnswer"
        label="Prompt answer"
        options={['granted', 'denied']}
      />
      {scheduledItems.slice(0, VISIBLE_ITEM_COUNT).map(({ id, fireAt }) => (
        <p key={id}>
          <button onClick={() => notifier.fireItem(id)}>Fire</button> {id} at{' '}
          {new Date(fireAt).toLocaleString()}
        </p>
      ))}
      {deliveredItems.map(({ id, text, response }) => (
        <p key={id}>
          Delivered: <strong>{text}</strong>{' '}
          {['reminder', 'followUp'].includes(getNotificationKind(id)) && (
            <button onClick={() => notifier.sendAction(response)}>Mark taken</button>
          )}
        </p>
      ))}
    </section>
  );
}
