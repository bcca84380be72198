import { documentName, type ProjectDocument } from '@quoin/contract/documents';
import { useState, type ReactNode } from 'react';
import type { ChosenFile } from '@/documents/intake';
import {
  changedNaming,
  firstNaming,
  isLaterRevision,
  namesakeOf,
  readNaming,
  type Naming,
} from '@/documents/naming';
import { formatBytes } from '@/lib/numbers';
import { Button } from '../Button';
import { FieldPair } from '../FieldPair';
import { Sheet } from '../sheets/Sheet';
import { useSaveOnce } from '../useSaveOnce';
import { useSheetForm } from '../sheets/useSheetForm';
import { TextField } from '../TextField';
import { ToggleRow } from '../ToggleRow';

interface NamingSheetProps {
  title: string;
  subtitle?: string;
  naming: Naming;
  renderQuestion?: (typed: Naming) => ReactNode;
  submitLabel: string;
  /** Says whether it was kept. */
  onSubmit: (naming: Naming) => Promise<boolean>;
  onClose: () => void;
}

function NamingSheet({
  naming,
  renderQuestion,
  submitLabel,
  onSubmit,
  ...sheet
}: NamingSheetProps) {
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
      {renderQuestion?.(form.values)}
      <Button label={submitLabel} busy={isSaving} onPress={form.submit} />
    </Sheet>
  );
}

interface NewDocumentSheetProps {
  file: ChosenFile;
  /** Says whether it was kept. */
  onSubmit: (naming: Naming, supersedes?: string) => Promise<boolean>;
  onClose: () => void;
}

const factsOf = ({ fileName, fileBytes }: ChosenFile) => `${fileName}, ${formatBytes(fileBytes)}`;

/** Where one of `documents` has the same number, it asks whether this supersedes that. */
export function NewDocumentSheet({
  file,
  documents,
  onSubmit,
  onClose,
}: NewDocumentSheetProps & { documents: ProjectDocument[] }) {
  // Once it is queued it is among them itself.
  const [seen] = useState(documents);
  const [choice, setChoice] = useState<boolean>();
  const guess = firstNaming(file.fileName);
  const title = (guess.title === guess.number && namesakeOf(guess, seen)?.title) || guess.title;

  function supersededBy(naming: Naming) {
    const namesake = namesakeOf(naming, seen);
    return namesake && (choice ?? isLaterRevision(naming, namesake)) ? namesake.id : undefined;
  }

  function renderQuestion(naming: Naming) {
    const namesake = namesakeOf(naming, seen);
    return (
      namesake && (
        <ToggleRow
          title="It is a new revision"
          subtitle={`Supersedes ${documentName(namesake)}`}
          value={supersededBy(naming) !== undefined}
          onChange={setChoice}
        />
      )
    );
  }

  return (
    <NamingSheet
      title="New document"
      subtitle={factsOf(file)}
      naming={{ ...guess, title }}
      renderQuestion={renderQuestion}
      submitLabel="Add"
      onSubmit={(naming) => onSubmit(naming, supersededBy(naming))}
      onClose={onClose}
    />
  );
}

export function NewRevisionSheet({
  file,
  supersedes,
  onSubmit,
  onClose,
}: NewDocumentSheetProps & { supersedes: ProjectDocument }) {
  return (
    <NamingSheet
      title="New revision"
      subtitle={`${factsOf(file)}. It supersedes ${documentName(supersedes)}.`}
      naming={firstNaming(file.fileName, supersedes)}
      submitLabel="Add"
      onSubmit={(naming) => onSubmit(naming, supersedes.id)}
      onClose={onClose}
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
