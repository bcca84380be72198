import { useState } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { TextField } from '@/components/TextField';
import { ToggleRow } from '@/components/ToggleRow';
import { withLinesMoved, withSection } from '@/estimates/arranging';
import type { Section } from '@/estimates/content';
import { readSectionForm } from '@/estimates/forms';
import { useAsOpened } from '@/estimates/useEstimates';
import { plural } from '@/lib/plural';
import { useDevice } from '@/services/useServices';
import { useSheetForm } from '@/components/sheets/useSheetForm';
import type { Editor } from '../WithEstimate';

interface SectionSheetProps extends Editor {
  /** Left out for a new one. */
  section?: Section;
  onCopy: () => void;
  onClose: () => void;
}

export function SectionSheet({ estimate, section, onCopy, onClose }: SectionSheetProps) {
  const { content, change } = useAsOpened(estimate);
  const [newId] = useState(useDevice().ids.uuid);
  const id = section?.id ?? newId;
  const looseCount = content.lines.filter(({ sectionId }) => !sectionId).length;
  const form = useSheetForm(
    { name: section?.name ?? '', costCode: section?.costCode ?? '', gathers: false },
    readSectionForm,
    (words, { gathers }) => {
      onClose();
      change((all) => withSection(gathers ? withLinesMoved(all, null, id) : all, { id, ...words }));
    },
  );

  return (
    <Sheet title={section ? 'Change section' : 'New section'} dirty={form.dirty} onClose={onClose}>
      <TextField label="Section name" autoFocus {...form.field('name')} />
      <TextField
        label="Cost code (optional)"
        help="Its net cost goes under this code in the budget."
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('costCode')}
      />
      {looseCount > 0 && (
        <ToggleRow
          title={`Take in the ${plural(looseCount, 'line')} with no section`}
          value={form.values.gathers}
          onChange={(gathers) => form.set({ gathers })}
        />
      )}
      <Button label={section ? 'Update section' : 'Add section'} onPress={form.submit} />
      {!section && !form.dirty && (
        <Button
          variant="quiet"
          icon="copy-outline"
          label="Copy one from an estimate"
          onPress={onCopy}
        />
      )}
    </Sheet>
  );
}
