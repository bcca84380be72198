import { getAwardReport } from '@quoin/contract/endpoints/quotations';
import { useState } from 'react';
import { useOnline } from '@/services/useServices';
import { IconButton } from '../IconButton';
import { Sheet } from '../sheets/Sheet';
import { SheetItem } from '../sheets/SheetItem';
import { useShareWithRetry } from '../sync/useShareWithRetry';

export function ShareAward({ id, title }: { id: string; title: string }) {
  const disabledReason = useOnline() ? undefined : 'Sharing needs a connection.';
  const { share, isSharing } = useShareWithRetry('Could not share the award record');
  const [isOpen, setOpen] = useState(false);

  const item = (type: keyof typeof getAwardReport) => ({
    disabledReason,
    onPress() {
      setOpen(false);
      share({ endpoint: getAwardReport[type], call: { params: { id } }, type, title });
    },
  });

  return (
    <>
      <IconButton
        icon="share-outline"
        label="Share the award record"
        busy={isSharing}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Award record"
          subtitle="The comparison as it stood, the allowances, the reason, and who decided when."
          onClose={() => setOpen(false)}
        >
          <SheetItem icon="document-text-outline" label="PDF" {...item('pdf')} />
          <SheetItem icon="grid-outline" label="Spreadsheet" {...item('xlsx')} />
        </Sheet>
      )}
    </>
  );
}
