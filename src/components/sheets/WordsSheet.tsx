import type { z } from 'zod';
import { startReading } from '@/lib/reading';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { Sheet } from './Sheet';
import { useSaveOnce } from '../useSaveOnce';
import { useSheetForm } from './useSheetForm';

interface WordsSheetProps {
  title: string;
  label: string;
  words?: string;
  rule: z.ZodType<string>;
  submitLabel: string;
  /** Says whether the words were kept. */
  onSubmit: (words: string) => Promise<boolean>;
  onClose: () => void;
}

/** Asks for one line of text. */
export function WordsSheet({
  label,
  words = '',
  rule,
  submitLabel,
  onSubmit,
  ...sheet
}: WordsSheetProps) {
  const { save, isSaving } = useSaveOnce(onSubmit, sheet.onClose);
  const form = useSheetForm(
    { words },
    (typed, locale) => {
      const { text, finish } = startReading(locale);
      return finish(text('words', rule, typed.words));
    },
    save,
  );
  return (
    <Sheet {...sheet} dirty={form.dirty}>
      <TextField label={label} autoFocus {...form.field('words')} />
      <Button label={submitLabel} busy={isSaving} onPress={form.submit} />
    </Sheet>
  );
}
