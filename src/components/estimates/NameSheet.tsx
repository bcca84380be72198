import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { TextField } from '@/components/TextField';
import { readNameForm } from '@/estimates/forms';
import { useSheetForm } from '@/components/sheets/useSheetForm';

interface NameSheetProps {
  title: string;
  subtitle?: string;
  name: string;
  submitLabel: string;
  onDone: (name: string) => void;
  onClose: () => void;
}

export function NameSheet({ name, submitLabel, onDone, ...sheet }: NameSheetProps) {
  const form = useSheetForm({ name }, readNameForm, (typed) => {
    sheet.onClose();
    onDone(typed);
  });
  return (
    <Sheet {...sheet} dirty={form.dirty}>
      <TextField
        label="Estimate name"
        autoFocus
        selectTextOnFocus={name !== ''}
        {...form.field('name')}
      />
      <Button label={submitLabel} onPress={form.submit} />
    </Sheet>
  );
}
