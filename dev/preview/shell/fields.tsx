type ToggleProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={isOn} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}

type SelectProps<Value extends string> = {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

export function Select<Value extends string>(props: SelectProps<Value>) {
  const { label, options, value, onChange } = props;
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

type NumberFieldProps = { label: string; value: number; onChange: (value: number) => void };

export function NumberField({ label, value, onChange }: NumberFieldProps) {
  return (
    <label>
      {label}
      <input
        type="number"
        step="any"
        value={value}
        onChange={event => onChange(Number(event.target.value))}
      />
    </label>
  );
}
