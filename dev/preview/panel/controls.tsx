import type { ReactElement, ReactNode } from 'react';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SelectProps<Value> {
  label: string;
  value: Value;
  /** Values by their labels. */
  options: Record<string, Value>;
  onChange(value: Value): void;
}

export function Select<Value>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>): ReactElement {
  const optionLabels = Object.keys(options);
  return (
    <label className="row">
      {label}
      <select
        value={optionLabels.find(optionLabel => options[optionLabel] === value)}
        onChange={event => onChange(options[event.target.value]!)}
      >
        {optionLabels.map(optionLabel => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}
