import type { Estimate, ExportFormat } from '@quoin/contract/estimates';
import { useState } from 'react';
import { confirm } from '@/components/dialogs/dialogs';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/sheets/Sheet';
import { SheetItem } from '@/components/sheets/SheetItem';
import { useOnline } from '@/services/CoreProvider';
import { useShareFile } from '@/services/useShareFile';
import type { Editor } from './WithEstimate';

const FORMATS = [
  { type: 'pdf', icon: 'document-text-outline', label: 'PDF', detail: 'To send or print' },
  { type: 'xlsx', icon: 'grid-outline', label: 'Spreadsheet', detail: 'XLSX, to work on further' },
] as const;

export function ShareEstimate({ project, estimate: { saved, standing } }: Editor) {
  const online = useOnline();
  const sharing = useShareFile();
  const [isOpen, setOpen] = useState(false);

  function obstacle() {
    if (standing === 'pending') return 'Can be shared once it has synced.';
    if (standing !== 'synced') return 'Save the estimate first.';
    return online ? undefined : 'Sharing needs a connection.';
  }

  function share(estimate: Estimate, type: ExportFormat) {
    const title = `${project.code} ${estimate.name}`;
    async function onError({ message }: Error) {
      const question = { title: 'Could not share the estimate', message, confirmLabel: 'Retry' };
      if (await confirm(question)) share(estimate, type);
    }
    setOpen(false);
    sharing.mutate({ path: `/estimates/${estimate.id}/export.${type}`, type, title }, { onError });
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label="Share"
        busy={sharing.isPending}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Share estimate" onClose={() => setOpen(false)}>
          {FORMATS.map(({ type, ...words }) => (
            <SheetItem
              key={type}
              {...words}
              disabledReason={obstacle()}
              onPress={() => saved && share(saved, type)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
