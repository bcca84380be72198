import { useState } from 'react';
import { Chip } from '@/components/Chip';
import { OptionSheet } from '@/components/sheets/OptionSheet';

interface CostFilterProps {
  name: string;
  choices: string[] | undefined;
  /** Empty for any. */
  value: string;
  onChange: (value: string) => void;
}

export function CostFilter({ name, choices = [], value, onChange }: CostFilterProps) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip
        picker
        label={value || name}
        selected={value !== ''}
        disabled={choices.length === 0}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={name}
          options={[
            { value: '', label: `Any ${name.toLowerCase()}` },
            ...choices.map((choice) => ({ value: choice, label: choice })),
          ]}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
