import type {ReactElement} from 'react';

interface SelectProps<Value> {
  label: string;
  options: readonly Value[];
  initialValue: Value;
  onChange: (value: Value) => void;
}

export function Select<Value extends string>({
  label,
  options,
  initialValue,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select defaultValue={initialValue} onChange={event => onChange(event.target.value as Value)}>
        {[...new Set([initialValue, ...options])].map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
