import { documentName } from '@quoin/contract/documents';
import { getMarkedPage } from '@quoin/contract/endpoints/marks';
import { useState } from 'react';
import { useOnline } from '@/services/useServices';
import { DocumentMenu } from '../documents/DocumentMenu';
import { IconButton } from '../IconButton';
import { SheetItem } from '../sheets/SheetItem';
import { useShareWithRetry } from '../sync/useShareWithRetry';
import type { OpenPage } from './PageTurner';

/** The bar's button, and the document's menu that it opens. */
export function PageMenu({
  document,
  number,
  hasUnsent,
}: Omit<OpenPage, 'onTurn'> & { hasUnsent: boolean }) {
  const online = useOnline();
  const [isOpen, setOpen] = useState(false);
  const { share, isSharing } = useShareWithRetry('Could not share the page');
  const unsentReason = hasUnsent ? 'Your changes to this page have to sync first.' : undefined;

  function sharePage() {
    setOpen(false);
    const call = { params: { id: document.id, page: number } };
    share({
      endpoint: getMarkedPage,
      call,
      type: 'pdf',
      title: `${documentName(document)}, page ${number}`,
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More"
        busy={isSharing}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <DocumentMenu document={document} onClose={() => setOpen(false)}>
          <SheetItem
            icon="share-outline"
            label="Share this page"
            detail="A PDF with its marks, measurements and pins"
            disabledReason={online ? unsentReason : 'Needs a connection.'}
            onPress={sharePage}
          />
        </DocumentMenu>
      )}
    </>
  );
}
