import { getEstimateExport } from '@quoin/contract/endpoints/estimates';
import type { Estimate, ExportFormat } from '@quoin/contract/estimates';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/sheets/Sheet';
import { SheetItem } from '@/components/sheets/SheetItem';
import { useShareWithRetry } from '@/components/sync/useShareWithRetry';
import { useOnline } from '@/services/useServices';
import type { Editor } from './WithEstimate';

const FORMATS = [
  { type: 'pdf', icon: 'document-text-outline', label: 'PDF', detail: 'To send or print' },
  { type: 'xlsx', icon: 'grid-outline', label: 'Spreadsheet', detail: 'XLSX, to work on further' },
] as const;

export function ShareEstimate({ project, estimate: { saved, saveState } }: Editor) {
  const online = useOnline();
  const sharing = useShareWithRetry('Could not share the estimate');
  const [isOpen, setOpen] = useState(false);

  function obstacle() {
    if (saveState === 'pending') return 'Can be shared once it has synced.';
    if (saveState !== 'synced') return 'Save the estimate first.';
    return online ? undefined : 'Sharing needs a connection.';
  }

  function share(estimate: Estimate, type: ExportFormat) {
    const title = `${project.code} ${estimate.name}`;
    setOpen(false);
    sharing.share({
      endpoint: getEstimateExport[type],
      call: { params: { id: estimate.id } },
      type,
      title,
    });
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label="Share"
        busy={sharing.isSharing}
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
