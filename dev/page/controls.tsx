import type { ReactElement, ReactNode } from 'react';

interface ControlCardProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function ControlCard({
  title,
  action,
  children,
}: ControlCardProps): ReactElement {
  return (
    <div className="card">
      <div className="row">
        <h2>{title}</h2>
        {action}
      </div>
      {children}
    </div>
  );
}

interface SwitchProps {
  label: string;
  isInitiallyOn?: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({
  label,
  isInitiallyOn,
  onChange,
}: SwitchProps): ReactElement {
  return (
    <label className="switch">
      <input
        type="checkbox"
        role="switch"
        name={label}
        defaultChecked={isInitiallyOn}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

interface RadioGroupProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  initialValue: Value;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value>({
  label,
  options,
  initialValue,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <div role="radiogroup" aria-label={label} className="segments">
      {options.map(option => (
        <label key={option.label}>
          <input
            type="radio"
            name={label}
            defaultChecked={option.value === initialValue}
            onChange={() => onChange(option.value)}
          />
          {option.label}
        </label>
      ))}
    </div>
  );
}
