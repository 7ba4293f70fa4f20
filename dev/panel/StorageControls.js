import { DeviceStateSelect } from './DeviceStateSelect';

export function StorageControls({ services }) {
  return (
    <section>
      <h2>Storage</h2>
      <DeviceStateSelect
        services={services}
        name="storageFailure"
        label="Failing calls"
        options={['none', 'read', 'write']}
      />
    </section>
  );
}
