import { documentName } from '@quoin/contract/documents';
import { useState } from 'react';
import type { ChosenFile } from '@/documents/intake';
import { changedNaming, firstNaming, readNaming, type Naming } from '@/documents/naming';
import { formatBytes } from '@/lib/numbers';
import { Button } from '../Button';
import { FieldPair } from '../FieldPair';
import { Sheet } from '../sheets/Sheet';
import { useSaveOnce } from '../useSaveOnce';
import { useSheetForm } from '../sheets/useSheetForm';
import { TextField } from '../TextField';

interface NamingSheetProps {
  title: string;
  subtitle?: string;
  naming: Naming;
  submitLabel: string;
  /** Says whether it was kept. */
  onSubmit: (naming: Naming) => Promise<boolean>;
  onClose: () => void;
}

function NamingSheet({ naming, submitLabel, onSubmit, ...sheet }: NamingSheetProps) {
  const { save, isSaving } = useSaveOnce(onSubmit, sheet.onClose);
  const form = useSheetForm(naming, readNaming, save);
  const asCode = { autoCapitalize: 'characters', autoCorrect: false } as const;
  return (
    <Sheet {...sheet} dirty={form.dirty}>
      <TextField label="Title" {...form.field('title', 'number')} />
      <FieldPair>
        <TextField label="Number" {...asCode} {...form.field('number', 'revision')} />
        <TextField label="Revision" {...asCode} {...form.field('revision')} />
      </FieldPair>
      <Button label={submitLabel} busy={isSaving} onPress={form.submit} />
    </Sheet>
  );
}

interface NewDocumentSheetProps extends Pick<NamingSheetProps, 'onSubmit' | 'onClose'> {
  file: ChosenFile;
  supersedes?: Naming;
}

export function NewDocumentSheet({ file, supersedes, ...sheet }: NewDocumentSheetProps) {
  const facts = `${file.fileName}, ${formatBytes(file.fileBytes)}`;
  return (
    <NamingSheet
      {...sheet}
      title={supersedes ? 'New revision' : 'New document'}
      subtitle={supersedes ? `${facts}. It supersedes ${documentName(supersedes)}.` : facts}
      naming={firstNaming(file.fileName, supersedes)}
      submitLabel="Add"
    />
  );
}

interface RenameSheetProps {
  naming: Naming;
  onChange: (change: Partial<Naming>) => Promise<boolean>;
  onClose: () => void;
}

export function RenameSheet({
  naming: { title, number, revision },
  onChange,
  onClose,
}: RenameSheetProps) {
  const [seen] = useState({ title, number, revision });

  async function rename(naming: Naming) {
    const change = changedNaming(seen, naming);
    return Object.keys(change).length === 0 || onChange(change);
  }

  return (
    <NamingSheet
      title="Rename"
      naming={seen}
      submitLabel="Save"
      onSubmit={rename}
      onClose={onClose}
    />
  );
}
