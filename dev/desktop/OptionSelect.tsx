import type { ReactElement } from 'react';

interface OptionSelectProps<T extends string> {
  label: string;
  options: readonly T[];
  value: T;
  onChange(value: T): void;
}

export function OptionSelect<T extends string>({
  label,
  options,
  value,
  onChange,
}: OptionSelectProps<T>): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(options[event.target.selectedIndex])}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
