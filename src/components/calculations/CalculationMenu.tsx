import { titleField, type CalculationChange } from '@quoin/contract/calculations';
import { sourceIds } from '@quoin/contract/loadPath';
import { router } from 'expo-router';
import { useState } from 'react';
import { changeWrite } from '@/calculations/changeWrite';
import { newCalculationLink } from '@/calculations/links';
import type { Listed } from '@/calculations/listing';
import { useCalculations } from '@/calculations/useCalculations';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/sheets/Sheet';
import { SheetItem } from '@/components/sheets/SheetItem';
import { WordsSheet } from '@/components/sheets/WordsSheet';
import { announceSave } from '@/components/sync/announceSave';
import { packsLink } from '@/packs/links';
import { useSubmit } from '@/sync/useQueue';

export function useChange({ id: calculationId, projectId, title }: Listed) {
  const submit = useSubmit(changeWrite);
  return async function make(change: CalculationChange, done: string) {
    const payload = { calculationId, title, change };
    const result = await submit({ projectId, baseVersion: 0, payload });
    announceSave(result, () => done);
    return !('message' in result);
  };
}

export function CalculationMenu({ calculation }: { calculation: Listed }) {
  const { id, projectId, title, type, archived } = calculation;
  const change = useChange(calculation);
  const [sheet, setSheet] = useState<'menu' | 'rename'>();
  const close = () => setSheet(undefined);
  const carrier = useCalculations(projectId).data?.find(
    (other) => !other.archived && sourceIds(other).includes(id),
  );

  function copy() {
    close();
    router.navigate(newCalculationLink(projectId, type, id));
  }

  function openPacks() {
    close();
    router.navigate(packsLink(projectId));
  }

  function toggleArchived() {
    close();
    void change({ archived: !archived }, archived ? 'Restored' : 'Archived');
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <Sheet title="Calculation" subtitle={title} onClose={close}>
          <SheetItem icon="pencil-outline" label="Rename" onPress={() => setSheet('rename')} />
          <SheetItem icon="copy-outline" label="Copy to a new calculation" onPress={copy} />
          <SheetItem icon="paper-plane-outline" label="Issue in a pack" onPress={openPacks} />
          <SheetItem
            icon={archived ? 'arrow-undo-outline' : 'archive-outline'}
            label={archived ? 'Restore' : 'Archive'}
            disabledReason={carrier && !archived ? `${carrier.title} draws on it.` : undefined}
            onPress={toggleArchived}
          />
        </Sheet>
      )}
      {sheet === 'rename' && (
        <WordsSheet
          title="Rename calculation"
          label="Title"
          words={title}
          rule={titleField}
          submitLabel="Rename"
          onSubmit={async (typed) => typed === title || change({ title: typed }, 'Renamed')}
          onClose={close}
        />
      )}
    </>
  );
}
