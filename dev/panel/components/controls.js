import { Icon } from './Icon';

export const Button = ({ icon, label, onPress, isDisabled = false }) => (
  <button
    type="button"
    className="button"
    disabled={isDisabled}
    onClick={() => onPress()}
  >
    {icon && <Icon name={icon} size={16} />}
    {label}
  </button>
);

export const SwitchRow = ({ label, isOn, onChange }) => (
  <label className="row">
    {label}
    <input
      className="switch"
      type="checkbox"
      role="switch"
      checked={isOn}
      onChange={event => onChange(event.target.checked)}
    />
  </label>
);

/** `options` maps each value to its label. */
export const Select = ({ label, value, options, onChange }) => (
  <select
    className="input"
    aria-label={label}
    value={value}
    onChange={event => onChange(event.target.value)}
  >
    {Object.entries(options).map(([optionValue, optionLabel]) => (
      <option key={optionValue} value={optionValue}>
        {optionLabel}
      </option>
    ))}
  </select>
);

export const SelectRow = props => (
  <div className="row">
    {props.label}
    <Select {...props} />
  </div>
);

export const TextInput = ({ label, value, onChange, ...inputProps }) => (
  <input
    className="input"
    aria-label={label}
    placeholder={label}
    value={value}
    onChange={event => onChange(event.target.value)}
    {...inputProps}
  />
);
