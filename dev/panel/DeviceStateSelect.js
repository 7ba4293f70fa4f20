import { useStore } from 'zustand';

/** Edits the field `name` of the fakes' device state. */
export function DeviceStateSelect({ services: { deviceState }, name, label, options }) {
  const value = useStore(deviceState, (state) => state[name]);
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={({ target }) => deviceState.setState({ [name]: target.value })}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
