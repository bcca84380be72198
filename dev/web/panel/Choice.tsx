interface ChoiceProps {
  title: string;
  /** A label for each value. */
  options: [value: string, label: string][];
  value: string | undefined;
  onChange(value: string): void;
}

export function Choice({ title, options, value, onChange }: ChoiceProps) {
  return (
    <fieldset>
      <legend>{title}</legend>
      {options.map(([option, label]) => (
        <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
          {label}
        </button>
      ))}
    </fieldset>
  );
}
