import { HEALTH_READ_OUTCOMES } from '../health.fake';
import { DeviceStateSelect } from './DeviceStateSelect';

const FIELDS = [
  {
    name: 'healthPermission',
    label: 'Permission',
    options: ['undetermined', 'granted', 'denied', 'unavailable'],
  },
  { name: 'healthPromptAnswer', label: 'Prompt answer', options: ['granted', 'denied'] },
  { name: 'healthReadOutcome', label: 'Samples', options: HEALTH_READ_OUTCOMES },
];

export function HealthControls({ services }) {
  return (
    <section>
      <h2>Health</h2>
      {FIELDS.map((field) => (
        <DeviceStateSelect key={field.name} services={services} {...field} />
      ))}
      <p>Switch tabs in the app to read again.</p>
    </section>
  );
}
